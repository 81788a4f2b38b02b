import { StyleSheet } from 'react-native';
import { shadows } from '../../../constants/theme';

export const styles = StyleSheet.create({
    location: { flexShrink: 1, borderWidth: 0, ...shadows.card },
});
