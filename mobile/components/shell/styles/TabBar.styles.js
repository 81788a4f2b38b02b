import { StyleSheet } from 'react-native';
import { colors, fonts } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { flexDirection: 'row', paddingTop: 6, backgroundColor: colors.night },
    tab: { flex: 1, alignItems: 'center' },
    disc: {
        width: 46,
        height: 46,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: 23,
        backgroundColor: colors.night,
    },
    activeDisc: { backgroundColor: colors.nightRaised },
    resting: { fontFamily: fonts.regular },
});
