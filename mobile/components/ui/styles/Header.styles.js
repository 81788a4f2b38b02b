import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    band: {
        padding: space.gutter,
        backgroundColor: colors.navy,
        borderBottomLeftRadius: radii.sheet,
        borderBottomRightRadius: radii.sheet,
    },
    shade: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.scrim },
    floating: {
        position: 'absolute',
        left: space.gutter,
        right: space.gutter,
        flexDirection: 'row',
        justifyContent: 'space-between',
        gap: space.gap,
        pointerEvents: 'box-none',
    },
});
