import { StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    toast: {
        position: 'absolute',
        left: space.gutter,
        right: space.gutter,
        minHeight: sizes.control,
        padding: 12,
        pointerEvents: 'none',
        backgroundColor: colors.white,
        borderRadius: radii.medium,
        borderLeftWidth: 4,
        borderLeftColor: colors.verified,
        ...shadows.raised,
    },
    problem: { borderLeftColor: colors.danger },
    scrim: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        padding: 24,
        backgroundColor: colors.scrim,
    },
    dialog: {
        width: '100%',
        maxWidth: 340,
        padding: 20,
        backgroundColor: colors.white,
        borderRadius: radii.sheet,
    },
});
