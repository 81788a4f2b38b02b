import { StyleSheet } from 'react-native';
import { colors, fonts, radii, tones } from '../../../constants/theme';

export const styles = StyleSheet.create({
    box: {
        minHeight: 50,
        paddingHorizontal: 13,
        paddingVertical: 10,
        backgroundColor: colors.white,
        borderRadius: radii.medium,
        borderWidth: 1,
        borderColor: colors.outline,
    },
    text: {
        fontFamily: fonts.regular,
        fontSize: 15,
        color: colors.ink,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
    multiline: { minHeight: 96, textAlignVertical: 'top' },
    code: { fontFamily: fonts.mono, fontSize: 26, letterSpacing: 8, textAlign: 'center' },
    focused: { borderColor: colors.brand, outlineColor: colors.brandEdge, outlineWidth: 2 },
    invalid: { borderColor: colors.danger, outlineColor: tones.danger.ground },
});
