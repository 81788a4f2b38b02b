import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    state: { paddingHorizontal: 20, paddingVertical: 40 },
    action: { minWidth: 180, maxWidth: '100%', marginTop: 6 },
});
