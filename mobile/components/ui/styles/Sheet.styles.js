import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
    background: {
        backgroundColor: colors.white,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    handle: {
        alignSelf: 'center',
        width: 40,
        height: 4,
        marginVertical: 10,
        borderRadius: radii.pill,
        backgroundColor: colors.skeleton,
    },
    content: { paddingHorizontal: space.gutter },
});
