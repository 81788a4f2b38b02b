import { StyleSheet } from 'react-native';
import { sizes } from '../../../constants/theme';

export const styles = StyleSheet.create({
    column: { flex: 1, width: '100%', maxWidth: sizes.column, alignSelf: 'center', overflow: 'hidden' },
});
