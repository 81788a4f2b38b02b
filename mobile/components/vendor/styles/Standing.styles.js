import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    more: { paddingHorizontal: 14, paddingBottom: 14 },
});
