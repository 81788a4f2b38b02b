import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    page: { flex: 1, backgroundColor: colors.brand },
    content: { flexGrow: 1, justifyContent: 'center', gap: 20, padding: space.gutter },
    halo: { padding: 12, marginBottom: 4, borderRadius: radii.pill, backgroundColor: colors.glass },
    actions: { paddingHorizontal: space.gutter, paddingTop: 8 },
});
