import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    frame: {
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.skeleton,
    },
    thumbnail: { borderRadius: radii.medium },
});
