import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    gallery: { borderRadius: radii.large },
});
