import { StyleSheet } from 'react-native';
import { colors, radii, tones } from '../../../constants/theme';

export const styles = StyleSheet.create({
    value: { flex: 1, alignSelf: 'stretch', justifyContent: 'center', padding: 9, borderRadius: radii.small },
    before: { backgroundColor: tones.neutral.ground },
    after: { backgroundColor: colors.tint },
});
