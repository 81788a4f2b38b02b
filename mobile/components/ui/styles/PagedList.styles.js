import { StyleSheet } from 'react-native';
import { space } from '../../../constants/theme';

export const styles = StyleSheet.create({
    header: { padding: space.gutter, paddingBottom: space.gap },
    noHeader: { height: space.gutter },
    row: { paddingHorizontal: space.gutter, paddingBottom: space.gap },
});
