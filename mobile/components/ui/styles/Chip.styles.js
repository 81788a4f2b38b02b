import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    chip: {
        maxWidth: '100%',
        paddingHorizontal: 13,
        paddingVertical: 8,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.white,
    },
    tinted: { backgroundColor: colors.tint, borderColor: colors.brandEdge },
    selected: { backgroundColor: colors.brand, borderColor: colors.brand },
    count: { paddingHorizontal: 7, paddingVertical: 2 },
});
