import { StyleSheet } from 'react-native';
import { colors, radii, shadows } from '../../../constants/theme';

export const styles = StyleSheet.create({
    ticket: { overflow: 'hidden', backgroundColor: colors.white, borderRadius: radii.sheet, ...shadows.card },
    part: { padding: 18 },
    fact: { flexBasis: '45%', flexGrow: 1 },
    tearLine: { paddingHorizontal: 20 },
    notch: { position: 'absolute', top: -12, width: 24, height: 24, borderRadius: 12 },
    leftNotch: { left: -12 },
    rightNotch: { right: -12 },
});
