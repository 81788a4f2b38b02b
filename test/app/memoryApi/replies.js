import * as fixtures from './fixtures';

const nothing = () => undefined;
const whole = (...items) => ({ items });
const page = (...items) => ({ items, nextCursor: null, total: items.length });
const oneOf = (things) => (id) => things.find((thing) => thing.id === id);

const { address, city, massage, order, ownOffer, ownProfile, reservation, review, submission } = fixtures;
const bookings = [reservation, order];
const entries = {
    cities: city,
    categories: fixtures.category,
    banners: fixtures.bannerEntry,
    picks: fixtures.pick,
};

/** What each call answers when nothing is in its way. */
export const REPLIES = {
    'accounts.requestCode': () => ({ sent: true }),
    'accounts.signIn': () => fixtures.session,
    'accounts.signOut': nothing,
    'accounts.getProfile': () => fixtures.shopper,
    'accounts.updateProfile': (changes) => ({ ...fixtures.shopper, ...changes }),
    'accounts.deleteAccount': nothing,
    'accounts.listAddresses': () => page(address),
    'accounts.saveAddress': (id, fields) => ({ ...address, ...fields }),
    'accounts.removeAddress': nothing,

    'admin.listQueue': () => ({ ...page(), counts: { vendors: 0, offers: 0, reports: 0, appeals: 0 } }),
    'admin.getSubmission': () => fixtures.openedSubmission,
    'admin.approve': (id, checks) => ({ ...submission, status: 'approved', checks }),
    'admin.decline': (id, reason) => ({ ...submission, status: 'declined', reason }),
    'admin.listVendors': () => page(fixtures.vendorRow),
    'admin.getVendor': () => ownProfile,
    'admin.getImpact': () => fixtures.impact,
    'admin.listHistory': () => page(),
    'admin.decideOnVendor': () => ownProfile,
    'admin.getReport': () => fixtures.openedReport,
    'admin.dismissReport': () => ({ ...fixtures.report, status: 'dismissed' }),
    'admin.takeDownOffer': (id) => ({
        id,
        vendorId: massage.vendorId,
        title: massage.title,
        status: 'archived',
    }),
    'admin.removeReview': nothing,
    'admin.listRefunds': () => page(fixtures.failingRefund),
    'admin.retryRefund': () => ({ ...fixtures.failingRefund, refunded: true }),
    'admin.listEntries': (list) => whole(entries[list]),
    'admin.saveEntry': (list, id, fields) => ({ ...entries[list], ...fields }),
    'admin.removeEntry': nothing,
    'admin.reorderEntries': (list) => whole(entries[list]),
    'admin.listTimeZones': () => whole(city.timeZone),

    'bookings.create': ({ offerId }) => bookings.find((booking) => booking.offerId === offerId),
    'bookings.list': ({ segment }) => (segment === 'past' ? page() : page(...bookings)),
    'bookings.get': oneOf(bookings),
    'bookings.move': oneOf(bookings),

    'catalog.checkHealth': () => ({ ok: true }),
    'catalog.listCities': () => whole(city),
    'catalog.nearestCity': () => ({ ...city, distanceKm: 1.4 }),
    'catalog.listCategories': () => whole(fixtures.category),
    'catalog.getFeed': () => fixtures.feed,
    'catalog.searchOffers': () => page(...fixtures.cards),
    'catalog.getOffer': oneOf([massage, fixtures.candles]),
    'catalog.getAvailability': () => whole({ ...fixtures.slot, remaining: 4 }),
    'catalog.getVendor': () => fixtures.vendorPage,
    'catalog.report': () => fixtures.report,

    'media.uploadMedia': () => fixtures.picture,
    'media.uploadDocument': () => fixtures.certificate,

    'reviews.list': () => page(review),
    'reviews.getMine': () => ({ review: null }),
    'reviews.save': (offerId, rating) => ({ ...review, ...rating }),
    'reviews.remove': nothing,

    'vendor.apply': () => ownProfile,
    'vendor.getProfile': () => ownProfile,
    'vendor.updateProfile': (changes) => ({ ...ownProfile, ...changes }),
    'vendor.submitProfile': () => submission,
    'vendor.getDashboard': () => fixtures.dashboard,
    'vendor.appeal': (message) => ({ ...fixtures.appeal, message }),
    'vendor.listOffers': () => page(ownOffer),
    'vendor.getOffer': () => ownOffer,
    'vendor.saveOffer': (id, changes) => ({ ...ownOffer, ...changes }),
    'vendor.submitOffer': (id) => ({ ...submission, subject: 'offer', subjectId: id }),
    'vendor.archiveOffer': () => ({ ...ownOffer, status: 'archived', state: 'archived' }),
    'vendor.listIncoming': () => page(...bookings),
};
