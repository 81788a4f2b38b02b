import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    thumbnail: { borderWidth: 1, borderColor: colors.border },
    fitted: { width: '100%' },
    zoomed: { width: '250%' },
    page: { width: '100%', aspectRatio: 3 / 4, borderRadius: radii.medium },
});
