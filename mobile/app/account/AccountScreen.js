import { useNavigation } from '@react-navigation/native';
import { Avatar, Button, Card, EmptyState, ListRow, RowGroup, Screen, TextButton } from '../../components/ui';
import { useFreshProfile } from '../../hooks/account';
import { useOpenSignedIn, useSignOut } from '../../hooks/session';
import { askFirst } from '../../stores/overlays';
import { useUser } from '../../stores/session';

const WORK_BY_ROLE = {
    shopper: {
        screen: 'Application',
        icon: 'storefront-outline',
        title: 'Sell on Townpick',
        detail: 'Apply in three steps',
    },
    vendor: {
        screen: 'VendorArea',
        icon: 'storefront-outline',
        title: 'Vendor area',
        detail: 'Your business, offers and incoming bookings',
    },
    admin: { screen: 'Admin', icon: 'key-outline', title: 'Admin', detail: 'Review, verify and curate' },
};

export function AccountScreen() {
    const navigation = useNavigation();
    const user = useUser();
    const openSignedIn = useOpenSignedIn();
    const signOut = useSignOut();
    useFreshProfile();
    const { screen, ...work } = WORK_BY_ROLE[user?.role ?? 'shopper'];

    async function askAndSignOut() {
        const question = {
            title: 'Sign out?',
            message: 'Your bookings stay in your account, and leave this phone.',
            yes: 'Sign out',
        };
        if (await askFirst(question)) signOut();
    }

    return (
        <Screen title="Account" subtitle="You and Townpick" back={false}>
            {user ? (
                <RowGroup>
                    <ListRow
                        start={<Avatar name={user.fullName} large />}
                        title={user.fullName}
                        detail={user.email}
                    />
                    <ListRow
                        icon="person-outline"
                        title="Profile"
                        detail="Name, phone and default city"
                        onPress={() => navigation.navigate('Profile')}
                    />
                    <ListRow
                        icon="location-outline"
                        title="Saved addresses"
                        detail="Fill in an order with one tap"
                        onPress={() => navigation.navigate('Addresses')}
                    />
                </RowGroup>
            ) : (
                <Card flush>
                    <EmptyState
                        icon="person-outline"
                        title="Welcome to Townpick"
                        message="All it takes to book, order and review is your e-mail address."
                        action="Sign in or sign up"
                        onAction={() => navigation.navigate('SignIn')}
                    />
                </Card>
            )}
            <RowGroup>
                <ListRow {...work} onPress={() => openSignedIn(screen)} />
                <ListRow
                    icon="shield-checkmark-outline"
                    title="How we check and rank"
                    onPress={() => navigation.navigate('HowWeCheck')}
                />
            </RowGroup>
            {user && (
                <>
                    <Button
                        title="Sign out"
                        icon="log-out-outline"
                        variant="outline"
                        onPress={askAndSignOut}
                    />
                    <TextButton
                        title="Delete account"
                        color="danger"
                        onPress={() => navigation.navigate('DeleteAccount')}
                    />
                </>
            )}
        </Screen>
    );
}
