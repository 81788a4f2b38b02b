import { useNavigation } from '@react-navigation/native';
import { Caption, IconBadge, ListRow, ProgressBar, RowGroup, Section, Stack } from '../ui';

/** The steps to a complete presence, until all are done. */
export function SetupChecklist({ vendor, hasPublished }) {
    const navigation = useNavigation();
    const steps = [
        {
            done: vendor.description !== '',
            title: 'Describe your business',
            detail: 'Say what makes it worth a visit',
            screen: 'BusinessProfile',
        },
        {
            done: vendor.verified,
            title: 'Pass the three checks',
            detail: 'Registration, address and phone',
            screen: 'Application',
        },
        {
            done: hasPublished,
            title: 'Publish your first offer',
            detail: 'You can draft it at any time',
            screen: 'MyOffers',
        },
        {
            done: Boolean(vendor.logoUrl) && vendor.media.length > 0,
            title: 'Add a logo and photos',
            detail: 'Show shoppers what to expect',
            screen: 'BusinessProfile',
        },
    ];
    const doneCount = steps.filter(({ done }) => done).length;
    if (doneCount === steps.length) return null;

    return (
        <Section eyebrow={`${doneCount} of ${steps.length} done`} title="Finish setting up">
            <RowGroup>
                <Stack padded>
                    <ProgressBar fraction={doneCount / steps.length} label="Setup" />
                </Stack>
                {steps.map(({ done, title, detail, screen }) =>
                    done ? (
                        <ListRow
                            key={title}
                            start={<IconBadge name="checkmark" tone="confirmed" size={28} />}
                            title={title}
                            end={<Caption>Done</Caption>}
                        />
                    ) : (
                        <ListRow
                            key={title}
                            start={<IconBadge name="arrow-forward" tone="solid" size={28} />}
                            title={title}
                            detail={detail}
                            onPress={() => navigation.navigate(screen)}
                        />
                    ),
                )}
            </RowGroup>
        </Section>
    );
}
