import { countOf } from '@townpick/rules';
import { savingOf, showPrice } from '../../utils/money';
import { Caption, Icon, Row, Tag, Text } from '../ui';
import { styles } from './styles/Price.styles';

export const Price = ({ offer: { price, oldPrice, currency }, large }) => (
    <Row wrap style={styles.price}>
        <Text variant={large ? 'title' : 'price'} color={large ? 'brand' : 'ink'}>
            {showPrice(price, currency)}
        </Text>
        {oldPrice && (
            <Caption role="img" aria-label={`was ${showPrice(oldPrice, currency)}`} style={styles.old}>
                {showPrice(oldPrice, currency)}
            </Caption>
        )}
    </Row>
);

export function SavingTag({ offer, onPicture }) {
    const percent = savingOf(offer);
    return percent > 0 && <Tag label={`−${percent}%`} tone="solid" style={onPicture && styles.onPicture} />;
}

const COUNTS = { short: (count) => count, long: (count) => countOf(count, 'review') };

/** An average rating, where there is one. `count` is 'short' or 'long' to say from how many. */
export function Rating({ of: { ratingAvg, ratingCount }, count }) {
    if (!ratingCount) return null;
    const average = ratingAvg.toFixed(1);
    return (
        <Row gap={3} accessible role="img" aria-label={`Rated ${average} from ${COUNTS.long(ratingCount)}`}>
            <Icon name="star" size={14} color="star" />
            <Text variant="strong" style={styles.average}>
                {average}
            </Text>
            {count && <Caption>({COUNTS[count](ratingCount)})</Caption>}
        </Row>
    );
}

export function UnavailableTag({ offer }) {
    if (offer.expired) return <Tag label="Expired" icon="time-outline" tone="danger" />;
    return offer.soldOut && <Tag label="Sold out" icon="remove-circle-outline" tone="pending" />;
}
