import { useNavigation } from '@react-navigation/native';
import { useReviews } from '../../hooks/reviews';
import { Caption, CardsSkeleton, Loaded, Section, TextButton } from '../ui';
import { ShopperReview } from './ShopperReview';

const SHOWN = 3;

export function NewestReviews({ offer }) {
    const navigation = useNavigation();
    const reviews = useReviews(offer.id);
    const showAll = (
        <TextButton
            title={`All ${offer.ratingCount} reviews`}
            iconAfter="chevron-forward"
            onPress={() => navigation.navigate('Reviews', { id: offer.id })}
        />
    );
    return (
        <Section title="Reviews" action={offer.ratingCount > SHOWN && showAll}>
            <Loaded query={reviews} skeleton={<CardsSkeleton count={1} pictureSize={40} />}>
                {({ items }) =>
                    items.length === 0 ? (
                        <Caption>No reviews yet. Only people who have used this offer can write one.</Caption>
                    ) : (
                        items
                            .slice(0, SHOWN)
                            .map((review) => <ShopperReview key={review.id} review={review} />)
                    )
                }
            </Loaded>
        </Section>
    );
}
