import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    filters: { minHeight: 48, borderRadius: radii.large },
});
