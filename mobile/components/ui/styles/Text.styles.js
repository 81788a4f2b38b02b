import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    text: { flexShrink: 1, maxWidth: '100%', minWidth: 0, includeFontPadding: false },
    center: { textAlign: 'center' },
    fill: { flex: 1 },
});
