import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    map: { height: 160, backgroundColor: colors.skeleton },
});
