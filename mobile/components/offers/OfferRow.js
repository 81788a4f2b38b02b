import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { showShortDate } from '../../utils/dates';
import { VerifiedBadge } from '../trust';
import { Caption, Card, Picture, Row, Stack, Tag, Text } from '../ui';
import { Price, Rating, SavingTag, UnavailableTag } from './Price';
import { styles } from './styles/OfferRow.styles';

export function OfferRow({ offer, categoryName, place, onOpen }) {
    const navigation = useNavigation();
    const unavailable = offer.expired || offer.soldOut;

    function open() {
        onOpen?.();
        navigation.push('Offer', { id: offer.id });
    }

    return (
        <Card style={styles.card} onPress={open}>
            <View style={styles.frame}>
                <Picture url={offer.imageUrl} style={[styles.picture, unavailable && styles.faded]} />
                {!unavailable && <SavingTag offer={offer} onPicture />}
                {place && <Tag label={place} tone="night" style={styles.place} />}
            </View>
            <Stack gap={3} fill>
                <Row spread gap={4}>
                    {unavailable ? (
                        <UnavailableTag offer={offer} />
                    ) : (
                        categoryName && <Tag label={categoryName} />
                    )}
                    <Caption style={styles.until}>
                        {offer.expired ? 'Ended' : 'Until'} {showShortDate(offer.expiresAt)}
                    </Caption>
                </Row>
                <Text variant="strong" color={unavailable ? 'secondary' : 'ink'} lines={2}>
                    {offer.title}
                </Text>
                <VerifiedBadge vendor={offer.vendor} />
                <Row spread>
                    <Price offer={offer} />
                    <Rating of={offer} count="short" />
                </Row>
            </Stack>
        </Card>
    );
}
