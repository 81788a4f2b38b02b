import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients } from '../../constants/theme';
import { Gallery, Rating } from '../offers';
import { VendorLogo, VerifiedBadge } from '../trust';
import { Caption, Picture, Row, Section, Stack, Text } from '../ui';
import { VendorContacts } from './VendorContacts';
import { VendorMap } from './VendorMap';
import { styles } from './styles/VendorIntro.styles';

/** All of a vendor's page that comes before its offers. */
export function VendorIntro({ vendor }) {
    const { top } = useSafeAreaInsets();
    return (
        <>
            <LinearGradient {...gradients.header} style={{ height: top + 190 }}>
                {vendor.coverUrl && <Picture url={vendor.coverUrl} style={StyleSheet.absoluteFill} />}
                <LinearGradient {...gradients.shadeTop} style={StyleSheet.absoluteFill} />
            </LinearGradient>
            <Stack gap={16} style={styles.panel}>
                <Row spread style={styles.logoRow}>
                    <VendorLogo vendor={vendor} size={84} style={styles.logo} />
                    <Stack>
                        <VerifiedBadge vendor={vendor} spelledOut explains />
                    </Stack>
                </Row>
                <Stack gap={2}>
                    <Text variant="display" role="heading">
                        {vendor.name}
                    </Text>
                    <Row wrap>
                        <Caption>
                            {vendor.categoryName} · {vendor.cityName}
                        </Caption>
                        <Rating of={vendor} count="long" />
                    </Row>
                </Stack>
                <VendorContacts vendor={vendor} />
                {vendor.description !== '' && <Text color="secondary">{vendor.description}</Text>}
                {vendor.media.length > 0 && (
                    <Gallery media={vendor.media} title={vendor.name} style={styles.gallery} />
                )}
                <Section title="Where to find us">
                    <VendorMap vendor={vendor} />
                </Section>
                <Section eyebrow="Each one checked" title="Offers" />
            </Stack>
        </>
    );
}
