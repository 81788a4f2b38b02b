import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    number: { width: '15%', paddingHorizontal: 0, borderRadius: radii.medium },
});
