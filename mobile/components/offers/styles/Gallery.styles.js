import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    gallery: { width: '100%', aspectRatio: 1.2, overflow: 'hidden', backgroundColor: colors.skeleton },
    shade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    bars: { position: 'absolute', left: space.gutter, right: space.gutter, pointerEvents: 'none' },
    track: {
        flex: 1,
        height: 3,
        overflow: 'hidden',
        borderRadius: radii.pill,
        backgroundColor: colors.frost,
    },
    bar: { height: 3, backgroundColor: colors.white },
    controls: { position: 'absolute', right: space.gap, pointerEvents: 'box-none' },
    counter: { pointerEvents: 'none' },
});
