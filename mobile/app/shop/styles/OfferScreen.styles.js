import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    panel: {
        marginTop: -radii.sheet,
        backgroundColor: colors.page,
        borderTopLeftRadius: radii.sheet,
        borderTopRightRadius: radii.sheet,
    },
});
