import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.page },
    content: { padding: space.gutter, gap: space.gutter },
    footer: {
        paddingHorizontal: space.gutter,
        paddingTop: space.gap,
        backgroundColor: colors.white,
        borderTopWidth: 1,
        borderTopColor: colors.border,
    },
    amount: { minWidth: '42%' },
});
