import { useOpenSignedIn } from '../../hooks/session';
import { showDate } from '../../utils/dates';
import { Avatar, Caption, Card, IconButton, Row, Stack, Text } from '../ui';
import { Stars } from './Stars';

export function ShopperReview({ review, reportable = true }) {
    const openSignedIn = useOpenSignedIn();
    return (
        <Card>
            <Row gap={10}>
                <Avatar name={review.author} />
                <Stack gap={0} fill>
                    <Text variant="strong">{review.author}</Text>
                    <Row wrap gap={6}>
                        <Stars count={review.stars} />
                        <Caption>{showDate(review.createdAt)}</Caption>
                    </Row>
                </Stack>
                {reportable && (
                    <IconButton
                        icon="flag-outline"
                        label={`Report the review by ${review.author}`}
                        onPress={() => openSignedIn('Report', { subject: 'review', id: review.id })}
                    />
                )}
            </Row>
            {review.comment !== '' && <Text>{review.comment}</Text>}
        </Card>
    );
}
