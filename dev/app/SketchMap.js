import { Icon, Tag } from '@townpick/mobile/components/ui';
import { colors } from '@townpick/mobile/constants/theme';
import { StyleSheet, View } from 'react-native';

const BLOCKS = Array.from({ length: 64 }, (_, index) => index);

/** Stands in for Mapbox, which does not run in a browser. The streets are made up. */
export const SketchMap = () => (
    <View style={styles.map}>
        <View style={styles.streets}>
            {BLOCKS.map((block) => (
                <View key={block} style={[styles.block, block % 11 === 7 && styles.park]} />
            ))}
        </View>
        <View>
            <Icon name="location" size={40} color="brand" />
        </View>
        <Tag label="Test map" tone="night" style={styles.label} />
    </View>
);

const styles = StyleSheet.create({
    map: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.white,
    },
    streets: {
        position: 'absolute',
        width: 640,
        flexDirection: 'row',
        flexWrap: 'wrap',
        gap: 8,
        transform: [{ rotate: '-14deg' }],
    },
    block: { width: 72, height: 44, borderRadius: 6, backgroundColor: '#E9EEF5' },
    park: { backgroundColor: '#DCF3E1' },
});
