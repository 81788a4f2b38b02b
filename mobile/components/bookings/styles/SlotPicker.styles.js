import { StyleSheet } from 'react-native';
import { colors, radii, tones } from '../../../constants/theme';

export const styles = StyleSheet.create({
    calendar: { padding: 6 },
    slot: {
        flexBasis: '30%',
        flexGrow: 1,
        alignItems: 'center',
        paddingVertical: 8,
        paddingHorizontal: 4,
        backgroundColor: colors.white,
        borderRadius: radii.medium,
        borderWidth: 1,
        borderColor: colors.border,
    },
    places: { fontSize: 11 },
    full: { backgroundColor: tones.neutral.ground },
    selected: { backgroundColor: colors.brand, borderColor: colors.brand },
});
