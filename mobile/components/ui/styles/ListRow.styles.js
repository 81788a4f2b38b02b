import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    row: { paddingHorizontal: 14, paddingVertical: 12 },
});
