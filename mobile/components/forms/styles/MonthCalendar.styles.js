import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    calendar: { paddingLeft: 0, paddingRight: 0 },
    monthBar: { paddingLeft: 10 },
    day: { alignSelf: 'stretch', alignItems: 'center', minWidth: 0 },
    disc: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center', borderRadius: 18 },
    today: { borderWidth: 1, borderColor: colors.outline },
    open: { backgroundColor: colors.tint },
    selected: { backgroundColor: colors.brand, borderWidth: 0 },
});
