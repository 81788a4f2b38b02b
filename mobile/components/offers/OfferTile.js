import { useNavigation } from '@react-navigation/native';
import { VerifiedBadge } from '../trust';
import { Card, Picture, Row, Stack, Tag, Text } from '../ui';
import { Price, Rating, SavingTag } from './Price';
import { styles } from './styles/OfferTile.styles';

/** An offer in one of Home's rows. `place` names its city, where offers from several are mixed. */
export function OfferTile({ offer, place }) {
    const navigation = useNavigation();
    return (
        <Card flush style={styles.tile} onPress={() => navigation.push('Offer', { id: offer.id })}>
            <Stack>
                <Picture url={offer.imageUrl} style={styles.picture} />
                <SavingTag offer={offer} onPicture />
                {place && <Tag label={place} icon="location" tone="night" style={styles.place} />}
            </Stack>
            <Stack gap={3} style={styles.body}>
                <Text variant="strong" lines={2} style={styles.title}>
                    {offer.title}
                </Text>
                <VerifiedBadge vendor={offer.vendor} />
                <Row spread gap={4}>
                    <Price offer={offer} />
                    <Rating of={offer} />
                </Row>
            </Stack>
        </Card>
    );
}
