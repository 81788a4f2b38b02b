import { StyleSheet } from 'react-native';
import { colors, radii, shadows, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: {
        justifyContent: 'flex-start',
        gap: space.gap,
        padding: 14,
        backgroundColor: colors.white,
        borderRadius: radii.large,
        borderWidth: 1,
        borderColor: colors.border,
        ...shadows.card,
    },
    flush: { padding: 0, gap: 0, overflow: 'hidden' },
});
