import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    wide: { width: '100%', aspectRatio: 2, borderRadius: radii.medium },
    item: { padding: 8, paddingRight: 2 },
});
