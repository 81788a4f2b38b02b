import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
    createNavigationContainerRef,
    createStaticNavigation,
    DefaultTheme,
    useIsFocused,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform, View } from 'react-native';
import { TabBar } from '../components/shell';
import { colors } from '../constants/theme';
import { useUser } from '../stores/session';
import * as account from './account';
import * as admin from './admin';
import * as bookings from './bookings';
import * as shop from './shop';
import * as vendor from './vendor';
import { styles } from './styles/Navigation.styles';

// In a browser, a covered screen must keep its size, or its list would render every row.
const HiddenWhenCovered = ({ children }) => (
    <View style={[styles.screen, !useIsFocused() && styles.covered]}>{children}</View>
);
const screenLayout = Platform.select({
    web: ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered>,
});
const STACK = {
    screenLayout,
    screenOptions: { headerShown: false, presentation: Platform.select({ web: 'transparentModal' }) },
};

const useIsSignedIn = () => Boolean(useUser());
const useIsVendor = () => useUser()?.role === 'vendor';
const useIsAdmin = () => useUser()?.role === 'admin';

const at = (path, screen, options) => ({ screen, linking: { path }, options });

const AccountStack = createNativeStackNavigator({
    ...STACK,
    screens: {
        Account: at('account', account.AccountScreen),
        VendorArea: { ...at('vendor', vendor.VendorAreaScreen), if: useIsVendor },
        Admin: { ...at('admin', admin.AdminScreen), if: useIsAdmin },
        Queue: { ...at('admin/queue', admin.QueueScreen), if: useIsAdmin },
    },
});

const Tabs = createBottomTabNavigator({
    screenLayout,
    screenOptions: { headerShown: false },
    tabBar: (props) => <TabBar {...props} />,
    screens: {
        Home: at('', shop.HomeScreen, { title: 'Home', icon: 'home' }),
        Search: at('search', shop.SearchScreen, { title: 'Search', icon: 'search' }),
        MyBookings: at('bookings', bookings.MyBookingsScreen, { title: 'My bookings', icon: 'calendar' }),
        AccountTab: {
            screen: AccountStack,
            linking: { initialRouteName: 'Account' },
            options: { title: 'Account', icon: 'person' },
        },
    },
});

const RootStack = createNativeStackNavigator({
    ...STACK,
    screens: {
        Tabs,
        Location: at('location', shop.LocationScreen),
        Offer: at('offers/:id', shop.OfferScreen),
        Reviews: at('offers/:id/reviews', shop.ReviewsScreen),
        VendorPage: at('vendors/:id', shop.VendorPageScreen),
        HowWeCheck: at('how-we-check', shop.HowWeCheckScreen),
        SignIn: at('sign-in', account.SignInScreen),
        // These outlast a session that ends, so that signing in again returns to the same draft.
        BookingForm: at('offers/:id/book', bookings.BookingFormScreen),
        OrderForm: at('offers/:id/order', bookings.OrderFormScreen),
        Checkout: at('offers/:id/checkout', bookings.CheckoutScreen),
    },
    groups: {
        SignedIn: {
            if: useIsSignedIn,
            screens: {
                Confirmation: at('bookings/:id/sent', bookings.ConfirmationScreen),
                Booking: at('bookings/:id', bookings.BookingScreen),
                Report: at('report/:subject(offer|vendor|review)/:id', shop.ReportScreen),
                Profile: at('account/profile', account.ProfileScreen),
                Addresses: at('account/addresses', account.AddressesScreen),
                Address: at('account/address/:id?', account.AddressScreen),
                DeleteAccount: at('account/delete', account.DeleteAccountScreen),
                Application: at('sell', vendor.ApplicationScreen),
            },
        },
        Vendors: {
            if: useIsVendor,
            screens: {
                BusinessProfile: at('vendor/profile', vendor.BusinessProfileScreen),
                MyOffers: at('vendor/offers', vendor.MyOffersScreen),
                OfferEditor: at('vendor/offer/:id?', vendor.OfferEditorScreen),
                Incoming: at('vendor/incoming', vendor.IncomingScreen),
            },
        },
        Admins: {
            if: useIsAdmin,
            screens: {
                Submission: at('admin/submissions/:id', admin.SubmissionScreen),
                ReportReview: at('admin/reports/:id', admin.ReportReviewScreen),
                VendorList: at('admin/vendors', admin.VendorListScreen),
                VendorRecord: at('admin/vendors/:id', admin.VendorRecordScreen),
                Refunds: at('admin/refunds', admin.RefundsScreen),
                CuratedList: at('admin/:list(picks|banners|categories|cities)', admin.CuratedListScreen),
                CuratedEntry: at(
                    'admin/:list(picks|banners|categories|cities)/entry/:id?',
                    admin.CuratedEntryScreen,
                ),
            },
        },
    },
});

const Container = createStaticNavigation(RootStack);
const navigation = createNavigationContainerRef();

const LINKING = { enabled: true, prefixes: ['townpick://'], config: { initialRouteName: 'Tabs' } };
const THEME = {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};
const PAGE_TITLE = { formatter: () => 'Townpick' };

export const openSignIn = () => navigation.navigate('SignIn');

export const Navigation = () => (
    <Container ref={navigation} linking={LINKING} theme={THEME} documentTitle={PAGE_TITLE} />
);
