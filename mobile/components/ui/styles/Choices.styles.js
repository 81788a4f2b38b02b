import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: {
        backgroundColor: colors.white,
        borderRadius: radii.large,
        borderWidth: 1.5,
        borderColor: colors.border,
        ...shadows.card,
    },
    chosenCard: { backgroundColor: colors.tint, borderColor: colors.brand },
    unavailable: { opacity: 0.6 },
    segments: {
        flexDirection: 'row',
        padding: 4,
        backgroundColor: colors.white,
        borderRadius: radii.large,
        borderWidth: 1,
        borderColor: colors.border,
    },
    segment: { flex: 1, borderRadius: radii.medium },
    chosenSegment: { backgroundColor: colors.brand },
    count: { paddingHorizontal: 7, paddingVertical: 2 },
});
