import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    rounded: { flexGrow: 0, borderBottomLeftRadius: radii.sheet, borderBottomRightRadius: radii.sheet },
    slide: { justifyContent: 'flex-end', backgroundColor: colors.night },
    words: { padding: space.gutter, paddingTop: 64 },
    caption: { alignItems: 'flex-end' },
    dots: {
        flexDirection: 'row',
        alignItems: 'center',
        alignSelf: 'center',
        gap: 6,
        marginTop: -8,
        marginBottom: -24,
        zIndex: 1,
    },
    dot: { width: 6, height: 6, borderRadius: radii.pill, backgroundColor: colors.outline },
    currentDot: { width: 22, backgroundColor: colors.brand },
});
