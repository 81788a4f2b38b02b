import { ListRow, Notice, RowGroup, Screen, Section } from '../../components/ui';

const TOPICS = [
    {
        eyebrow: 'Before you see it',
        title: 'What we check',
        points: [
            [
                'shield-checkmark-outline',
                'Every business',
                'A person checks its registration, address and phone, and does so again when one of them changes.',
            ],
            [
                'pricetag-outline',
                'Every offer',
                'A person checks that the price and saving are honest, that the pictures match and that the terms are clear. Edits wait for the same check.',
            ],
            ['star-outline', 'Every review', 'Only someone with a completed booking can write one.'],
            [
                'flag-outline',
                'Every report',
                'A person reads it. If we suspend a business, its pending bookings are cancelled and refunded.',
            ],
        ],
    },
    {
        eyebrow: 'On Home and in Search',
        title: 'How we rank',
        points: [
            ['ribbon-outline', 'Our picks', 'Chosen by our editors, who say why on the offer.'],
            ['sparkles-outline', 'New', 'Published in the last 14 days, newest first.'],
            ['flame-outline', 'Popular', 'Most bookings in the last 30 days.'],
            [
                'compass-outline',
                'Discover',
                'Offers you have not seen, from the categories you view and book most.',
            ],
            [
                'search-outline',
                'Search',
                'Matches in the title come first, then in the business name, the category and the description.',
            ],
        ],
    },
];

export const HowWeCheckScreen = () => (
    <Screen title="How we check and rank">
        <Notice
            icon="ribbon-outline"
            title="Nobody pays for a place"
            message="No business can buy the badge, a pick or a higher rank."
        />
        {TOPICS.map(({ points, ...heading }) => (
            <Section key={heading.title} {...heading}>
                <RowGroup>
                    {points.map(([icon, title, detail]) => (
                        <ListRow key={title} {...{ icon, title, detail }} />
                    ))}
                </RowGroup>
            </Section>
        ))}
    </Screen>
);
