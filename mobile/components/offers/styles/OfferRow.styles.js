import { StyleSheet } from 'react-native';
import { radii } from '../../../constants/theme';

export const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingRight: 12 },
    frame: { width: '31%', minHeight: 104, alignSelf: 'stretch' },
    picture: { flex: 1, borderRadius: radii.medium },
    faded: { opacity: 0.45 },
    place: { position: 'absolute', left: 6, bottom: 6, maxWidth: '88%' },
    until: { flexShrink: 0, fontSize: 11 },
});
