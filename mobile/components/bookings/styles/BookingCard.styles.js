import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { gap: 10, padding: 12, paddingLeft: 17, overflow: 'hidden' },
    stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 5 },
    details: {
        columnGap: 14,
        rowGap: 2,
        paddingHorizontal: 10,
        paddingVertical: 7,
        borderRadius: radii.small,
        backgroundColor: colors.page,
    },
    detail: { flexShrink: 1 },
});
