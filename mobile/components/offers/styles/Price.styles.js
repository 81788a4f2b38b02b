import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    price: { flexShrink: 1, columnGap: 6, rowGap: 0 },
    old: { textDecorationLine: 'line-through' },
    onPicture: { position: 'absolute', top: 7, left: 7 },
    average: { fontSize: 12 },
});
