import { StyleSheet } from 'react-native';
import { colors, fonts, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    box: {
        paddingLeft: 13,
        backgroundColor: colors.white,
        borderRadius: radii.large,
        borderWidth: 1,
        borderColor: colors.border,
    },
    input: {
        flex: 1,
        minWidth: 0,
        minHeight: 46,
        padding: 0,
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});
