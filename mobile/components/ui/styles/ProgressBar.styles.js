import { StyleSheet } from 'react-native';
import { colors, radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    track: { alignSelf: 'stretch', height: 6, borderRadius: radii.pill, backgroundColor: colors.skeleton },
    bar: { height: 6, borderRadius: radii.pill },
});
