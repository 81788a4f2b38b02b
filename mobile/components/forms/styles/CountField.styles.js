import { StyleSheet } from 'react-native';
import { colors, fonts, sizes } from '../../../constants/theme';

export const styles = StyleSheet.create({
    count: {
        width: 50,
        minHeight: sizes.touch,
        padding: 0,
        textAlign: 'center',
        fontFamily: fonts.semibold,
        fontSize: 17,
        color: colors.ink,
    },
});
