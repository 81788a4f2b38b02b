import { countOf } from '@townpick/rules';
import { PAYMENT_LABELS } from '../../constants/labels';
import { isAboveZero } from '../../utils/bookings';
import { showDate } from '../../utils/dates';
import { showMoney } from '../../utils/money';
import { Caption, Chip, IconLine, Notice, Row, Section, Stack, Text } from '../ui';
import { Price, Rating, SavingTag, UnavailableTag } from './Price';

const FEW_LEFT = 10;

function methodTitle(offer, method, usableMethods) {
    const { label } = PAYMENT_LABELS[method];
    if (!usableMethods.includes(method)) return `${label} · unavailable`;
    return method === 'partial' && offer.partialPercent ? `${label} · ${offer.partialPercent}% now` : label;
}

/** What an offer says of itself, on its page and in previews. */
export function OfferDetails({ offer, usableMethods = offer.paymentMethods }) {
    const isProduct = offer.type === 'product';
    return (
        <>
            <Stack gap={5}>
                <Row spread>
                    <Text variant="eyebrow" color="brand">
                        {offer.categoryName} · {offer.cityName}
                    </Text>
                    <Rating of={offer} count="long" />
                </Row>
                <Text variant="display" role="heading">
                    {offer.title}
                </Text>
                <Row wrap>
                    <Price offer={offer} large />
                    <Caption>{isProduct ? 'each' : 'per person'}</Caption>
                    <SavingTag offer={offer} />
                    <UnavailableTag offer={offer} />
                </Row>
                {offer.expiresAt && (
                    <IconLine icon="time-outline">
                        Offer {offer.expired ? 'ended' : 'ends'} {showDate(offer.expiresAt)}
                    </IconLine>
                )}
                {isProduct && (
                    <IconLine icon="cube-outline">
                        {isAboveZero(offer.deliveryFee)
                            ? `Delivery ${showMoney(offer.deliveryFee, offer.currency)} per order`
                            : 'Free delivery'}
                    </IconLine>
                )}
                {offer.stock > 0 && offer.stock <= FEW_LEFT && (
                    <IconLine icon="hourglass-outline">
                        {countOf(offer.stock, isProduct ? 'item' : 'place')} left
                    </IconLine>
                )}
            </Stack>
            {offer.description !== '' && <Text color="secondary">{offer.description}</Text>}
            {offer.pickNote && <Notice icon="ribbon" title="Why we picked it" message={offer.pickNote} />}
            <Section title="Ways to pay">
                <Row wrap>
                    {offer.paymentMethods.map((method) => (
                        <Chip
                            key={method}
                            icon={PAYMENT_LABELS[method].icon}
                            title={methodTitle(offer, method, usableMethods)}
                        />
                    ))}
                </Row>
            </Section>
        </>
    );
}
