import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { VendorLogo, VerifiedBadge } from '../trust';
import { Card, Icon, Stack, Text, Touch } from '../ui';
import { styles } from './styles/VendorCard.styles';

/** Opens the vendor's page. The badge lies over that button as one of its own, since buttons cannot nest. */
export function VendorCard({ vendor }) {
    const navigation = useNavigation();
    return (
        <Card style={styles.card}>
            <Touch
                label={`Open the page of ${vendor.name}`}
                onPress={() => navigation.push('VendorPage', { id: vendor.id })}
                style={StyleSheet.absoluteFill}
            />
            <VendorLogo vendor={vendor} style={styles.untouchable} />
            <Stack gap={4} fill style={styles.seeThrough}>
                <Text variant="strong" style={styles.untouchable}>
                    {vendor.name}
                </Text>
                <VerifiedBadge vendor={vendor} spelledOut explains />
            </Stack>
            <View style={styles.untouchable}>
                <Icon name="chevron-forward" color="secondary" />
            </View>
        </Card>
    );
}
