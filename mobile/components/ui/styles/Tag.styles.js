import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    tag: { flexShrink: 1, borderRadius: radii.pill, paddingHorizontal: 9, paddingVertical: 4 },
});
