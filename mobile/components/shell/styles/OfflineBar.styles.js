import { StyleSheet } from 'react-native';
import { colors } from '../../../constants/theme';

export const styles = StyleSheet.create({
    bar: { padding: 6, backgroundColor: colors.night },
});
