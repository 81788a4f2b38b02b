import { useNavigation } from '@react-navigation/native';
import { showShortDate } from '../../utils/dates';
import { firstPictureOf } from '../../utils/lists';
import { showPrice } from '../../utils/money';
import { Rating } from '../offers';
import { PictureHeading } from '../trust';
import { Caption, Card, Chip, Icon, Notice, Row, Tag, Touch } from '../ui';

const STATE_TAGS = {
    draft: { label: 'Draft', icon: 'create', tone: 'neutral' },
    live: { label: 'Live', icon: 'checkmark-circle', tone: 'confirmed' },
    expired: { label: 'Expired', icon: 'time', tone: 'danger' },
    archived: { label: 'Archived', icon: 'archive', tone: 'neutral' },
    taken_down: { label: 'Taken down', icon: 'ban', tone: 'danger' },
};
const REVIEW_TAGS = {
    pending: { label: 'In review', icon: 'time', tone: 'pending' },
    declined: { label: 'Declined', icon: 'close-circle', tone: 'danger' },
};
const EDIT_TAGS = {
    unsent: { label: 'Unsent changes', icon: 'create', tone: 'pending' },
    pending: { ...REVIEW_TAGS.pending, label: 'Edit waiting' },
    declined: { ...REVIEW_TAGS.declined, label: 'Edit declined' },
};

const tagsOf = ({ status, state, review }) =>
    status === 'published'
        ? [STATE_TAGS[state], EDIT_TAGS[review.status]].filter(Boolean)
        : [REVIEW_TAGS[review.status] ?? STATE_TAGS[state]];

export function OwnOfferCard({ offer, onChangeStock }) {
    const navigation = useNavigation();
    const title = offer.title ?? 'Untitled offer';
    const reason = offer.review.status !== 'pending' && (offer.review.reason ?? offer.takedownReason);
    const stock = `Stock: ${offer.stock ?? 'no limit'}`;
    const terms = [
        offer.price ? showPrice(offer.price, offer.currency) : 'No price yet',
        offer.lastDay && `until ${showShortDate(offer.lastDay)}`,
    ];

    return (
        <Card>
            <Touch onPress={() => navigation.navigate('OfferEditor', { id: offer.id })}>
                <PictureHeading
                    imageUrl={firstPictureOf(offer.media)}
                    title={title}
                    above={
                        <Row wrap gap={4}>
                            {tagsOf(offer).map((tag) => (
                                <Tag key={tag.label} {...tag} />
                            ))}
                        </Row>
                    }
                    end={<Icon name="chevron-forward" color="secondary" />}
                >
                    <Caption>{terms.filter(Boolean).join(' · ')}</Caption>
                </PictureHeading>
            </Touch>
            {reason && <Notice tone="danger" message={reason} />}
            {offer.state === 'live' && (
                <Row spread wrap>
                    <Chip
                        tinted
                        title={stock}
                        label={`${stock}. Change it for ${title}`}
                        iconAfter="pencil"
                        onPress={onChangeStock}
                    />
                    <Row>
                        <Caption>{offer.bookingCount} booked</Caption>
                        <Rating of={offer} count="short" />
                    </Row>
                </Row>
            )}
        </Card>
    );
}
