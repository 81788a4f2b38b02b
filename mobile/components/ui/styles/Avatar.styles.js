import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    avatar: { width: 40, height: 40, borderRadius: radii.pill, backgroundColor: colors.tint },
    large: { width: 60, height: 60 },
});
