import { useNavigation } from '@react-navigation/native';
import { useLocation } from '../../hooks/places';
import { chooseLocation } from '../../stores/prefs';
import { startSearch } from '../../stores/search';
import { OfferTile } from '../offers';
import { Bone, Chip, EmptyState, Rail, Row, Section, Spinner, Stack, TextButton } from '../ui';

const ROWS = [
    { name: 'picks', eyebrow: 'Chosen by our editors', title: 'Our picks' },
    { name: 'new', eyebrow: 'From the last two weeks', title: 'New', showAll: { sort: 'newest' } },
    { name: 'popular', eyebrow: 'Most booked in 30 days', title: 'Popular' },
    { name: 'discover', eyebrow: 'Something to try', title: 'Discover', showAll: {} },
];

export function FeedRows({ feed }) {
    const navigation = useNavigation();
    const { cityId, placeOf } = useLocation();
    const rows = ROWS.filter(({ name }) => feed[name].length > 0);

    function search(choices) {
        startSearch(choices);
        navigation.navigate('Search');
    }

    if (rows.length === 0) {
        return cityId ? (
            <EmptyState
                icon="map-outline"
                title="No offers here yet. Try All locations."
                action="Show all locations"
                onAction={() => chooseLocation('all')}
            />
        ) : (
            <EmptyState
                icon="pricetags-outline"
                title="No offers yet"
                message="New deals appear here as soon as we have checked them."
                action="How we check"
                onAction={() => navigation.navigate('HowWeCheck')}
            />
        );
    }
    return (
        <>
            <Rail>
                {feed.categories.map(({ id, name, icon }) => (
                    <Chip key={id} title={name} icon={icon} onPress={() => search({ categoryId: id })} />
                ))}
            </Rail>
            {rows.map(({ name, eyebrow, title, showAll }) => (
                <Section
                    key={name}
                    eyebrow={eyebrow}
                    title={title}
                    action={
                        showAll && (
                            <TextButton
                                title="Show all"
                                label={`Show all: ${title}`}
                                iconAfter="chevron-forward"
                                onPress={() => search(showAll)}
                            />
                        )
                    }
                >
                    <Rail gap={12} role="group" aria-label={title}>
                        {feed[name].map((offer) => (
                            <OfferTile key={offer.id} offer={offer} place={placeOf(offer)} />
                        ))}
                    </Rail>
                </Section>
            ))}
        </>
    );
}

export const FeedSkeleton = () => (
    <Stack gap={16}>
        <Row>
            {['32%', '26%', '30%'].map((width) => (
                <Bone key={width} width={width} height={44} />
            ))}
        </Row>
        <Row spread>
            <Bone width="45%" height={26} />
            <Spinner />
        </Row>
        <Row spread>
            <Bone width="48%" height={250} />
            <Bone width="48%" height={250} />
        </Row>
    </Stack>
);
