import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.gap },
    tile: {
        flexBasis: '45%',
        flexGrow: 1,
        justifyContent: 'flex-start',
        gap: 8,
        padding: 12,
        overflow: 'hidden',
        borderRadius: radii.large,
        backgroundColor: colors.night,
    },
    disc: {
        width: 32,
        height: 32,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
        backgroundColor: colors.glass,
    },
    detail: { fontSize: 11 },
});
