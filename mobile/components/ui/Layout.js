import { ScrollView, View } from 'react-native';
import { space } from '../../constants/theme';
import { styles } from './styles/Layout.styles';

export const Stack = ({ gap = space.gap, fill, center, padded, style, ...props }) => (
    <View
        style={[{ gap }, fill && styles.fill, center && styles.center, padded && styles.padded, style]}
        {...props}
    />
);

export const Row = ({ gap = 8, spread, wrap, top, style, ...props }) => (
    <Stack
        gap={gap}
        style={[styles.row, spread && styles.spread, wrap && styles.wrap, top && styles.top, style]}
        {...props}
    />
);

/** A row that scrolls sideways, out to the edges of its padded parent. */
export const Rail = ({ gap = 8, ...props }) => (
    <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.rail}
        contentContainerStyle={[styles.railContent, { gap }]}
        {...props}
    />
);

// iOS dashes a border only if it runs all the way round, so three of its sides are clipped.
export const Divider = ({ dashed }) => (
    <View style={dashed ? styles.clip : styles.line}>{dashed && <View style={styles.dashes} />}</View>
);
