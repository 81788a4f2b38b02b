import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center' },
    untouchable: { pointerEvents: 'none' },
    seeThrough: { pointerEvents: 'box-none' },
});
