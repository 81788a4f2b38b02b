import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, tones } from '../../../constants/theme';

export const styles = StyleSheet.create({
    button: {
        minHeight: sizes.control,
        maxWidth: '100%',
        borderRadius: radii.large,
        paddingHorizontal: 16,
        paddingVertical: 6,
    },
    compact: { minHeight: sizes.touch, borderRadius: radii.medium, paddingHorizontal: 12 },
    fill: { flexGrow: 1, flexShrink: 1 },
    title: { fontSize: 15 },
    sheen: { ...StyleSheet.absoluteFill, borderRadius: radii.large },
    primary: { backgroundColor: colors.brand, ...shadows.raised },
    outline: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.border },
    soft: { backgroundColor: colors.tint },
    danger: { backgroundColor: colors.danger },
    softDanger: { backgroundColor: tones.danger.ground },
    light: { backgroundColor: colors.white },
    outlineLight: { borderWidth: 1, borderColor: colors.brandEdge },
    disabled: { backgroundColor: colors.border },
    textButton: { flexShrink: 1 },
    inline: { alignSelf: 'flex-start', marginVertical: -8 },
    textButtonTitle: { fontSize: 13 },
    round: { alignItems: 'center', borderRadius: radii.pill },
    floating: { backgroundColor: colors.white, ...shadows.card },
    glass: { backgroundColor: colors.glass },
    shaded: { backgroundColor: colors.scrim },
    faded: { opacity: 0.35 },
});
