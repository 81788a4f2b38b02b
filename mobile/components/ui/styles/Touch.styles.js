import { StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';

export const styles = StyleSheet.create({
    target: { minHeight: sizes.touch, minWidth: sizes.touch, justifyContent: 'center' },
    pressed: { opacity: 0.7 },
});
