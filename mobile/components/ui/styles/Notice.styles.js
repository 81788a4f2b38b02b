import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    notice: { padding: 12, borderRadius: radii.large },
    message: { fontSize: 13, lineHeight: 20 },
});
