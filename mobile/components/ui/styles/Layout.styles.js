import { StyleSheet } from 'react-native';
import { colors, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    fill: { flex: 1 },
    center: { alignItems: 'center', justifyContent: 'center' },
    padded: { padding: space.gutter },
    row: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
    spread: { justifyContent: 'space-between' },
    wrap: { flexWrap: 'wrap' },
    top: { alignItems: 'flex-start' },
    rail: { flexGrow: 0, marginHorizontal: -space.gutter, marginVertical: -8 },
    railContent: { paddingHorizontal: space.gutter, paddingVertical: 8 },
    line: { height: 1, backgroundColor: colors.border },
    clip: { height: 1, overflow: 'hidden' },
    dashes: { height: 4, borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, opacity: 0.5 },
});
