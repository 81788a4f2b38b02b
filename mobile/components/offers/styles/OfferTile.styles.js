import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    tile: { width: 170 },
    picture: { height: 150 },
    place: { position: 'absolute', left: 7, bottom: 7, maxWidth: 150 },
    body: { flexGrow: 1, padding: 11 },
    title: { flexGrow: 1 },
});
