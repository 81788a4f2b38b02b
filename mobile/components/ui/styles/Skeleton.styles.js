import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bone: { borderRadius: radii.medium, backgroundColor: colors.skeleton },
});
