import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    // The thumb-sized target reaches into the lines above and below, rather than pushing them apart.
    target: { alignSelf: 'flex-start', maxWidth: '100%', marginVertical: -11, zIndex: 1 },
});
