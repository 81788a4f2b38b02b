import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    hidden: { borderRadius: 0, paddingHorizontal: 14, paddingVertical: 7 },
});
