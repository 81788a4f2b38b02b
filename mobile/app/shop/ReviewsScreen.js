import { Rating } from '../../components/offers';
import { ShopperReview } from '../../components/reviews';
import { Caption, EmptyState, PagedList, Row, Screen } from '../../components/ui';
import { useOffer } from '../../hooks/catalog';
import { useReviews } from '../../hooks/reviews';

export function ReviewsScreen({ route }) {
    const offer = useOffer(route.params.id).data;
    return (
        <Screen title="Reviews" subtitle={offer?.title} scroll={false}>
            <PagedList
                query={useReviews(route.params.id)}
                header={
                    offer && (
                        <Row spread wrap>
                            <Rating of={offer} count="long" />
                            <Caption>From completed bookings</Caption>
                        </Row>
                    )
                }
                renderItem={(review) => <ShopperReview review={review} />}
                empty={
                    <EmptyState
                        icon="star-outline"
                        title="No reviews yet"
                        message="Book this offer, and yours can be the first."
                    />
                }
            />
        </Screen>
    );
}
