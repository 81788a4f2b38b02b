import { Button, ListRow, Notice, RowGroup, Screen, Section } from '../../components/ui';
import { useDeleteAccount } from '../../hooks/session';
import { askFirst } from '../../stores/overlays';
import { useUser } from '../../stores/session';

const FOR_EVERYONE = [
    ['person-outline', 'Your profile is erased', 'With your e-mail address, phone and saved addresses.'],
    [
        'calendar-outline',
        'Open bookings are cancelled',
        'What you paid online is refunded. A reservation that is too close to cancel stands, and is not refunded.',
    ],
    [
        'eye-off-outline',
        'Bookings lose your details',
        'Vendors keep what was sold, without your name, phone, address or note.',
    ],
    ['star-outline', 'Your reviews are removed', 'They no longer count towards any rating.'],
];

const FOR_VENDORS = [
    [
        'storefront-outline',
        'Your business leaves Townpick',
        'Its page, offers, uploads and documents are removed.',
    ],
    ['people-outline', 'Your customers are refunded', 'Every open booking with your business is cancelled.'],
];

export function DeleteAccountScreen() {
    const user = useUser();
    const deletion = useDeleteAccount();
    const consequences = user?.role === 'vendor' ? [...FOR_EVERYONE, ...FOR_VENDORS] : FOR_EVERYONE;

    async function askAndDelete() {
        const question = {
            title: 'Delete your account?',
            message: 'There is no way to bring it back.',
            yes: 'Delete for good',
            no: 'Keep my account',
        };
        if (await askFirst(question)) deletion.start();
    }

    return (
        <Screen
            title="Delete account"
            subtitle={user?.email}
            footer={
                <Button
                    title="Delete my account"
                    variant="danger"
                    busy={deletion.busy}
                    onPress={askAndDelete}
                />
            }
        >
            <Section title="What will happen">
                <RowGroup>
                    {consequences.map(([icon, title, detail]) => (
                        <ListRow key={title} tone="danger" {...{ icon, title, detail }} />
                    ))}
                </RowGroup>
            </Section>
            <Notice tone="pending" message="This happens at once and cannot be undone." />
        </Screen>
    );
}
