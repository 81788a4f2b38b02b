import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    bar: { marginVertical: -8 },
    summary: { flexShrink: 1 },
    count: { flexShrink: 0 },
});
