import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    panel: {
        marginTop: -radii.sheet,
        paddingHorizontal: space.gutter,
        backgroundColor: colors.page,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
    logoRow: { alignItems: 'flex-end', marginTop: -40 },
    logo: { borderRadius: radii.sheet, borderWidth: 4, borderColor: colors.page },
    gallery: { aspectRatio: 1.5, borderRadius: radii.large },
});
