import * as fixtures from './fixtures';

const { address, candles, category, city, delivery, massage, order, picture, report, shopper, submission } =
    fixtures;
const vendorId = fixtures.storefront.id;
const reason = 'The licence has lapsed.';
const file = { uri: 'file:///cache/shop.jpg', name: 'shop.jpg', type: 'image/jpeg' };

const NEW_ENTRIES = {
    cities: { name: 'Porto', lat: 41.15, lng: -8.61, timeZone: 'Europe/Lisbon', currency: 'EUR' },
    categories: { name: 'Food', icon: 'restaurant' },
    banners: { imageUrl: picture.url, headline: 'A night out' },
    picks: { offerId: massage.id, note: 'A good rest.' },
};
const LISTS = Object.keys(NEW_ENTRIES);
const entryId = fixtures.pick.id;

/** `[name, ...arguments]` for every call, once for each route that it can reach. */
export const SAMPLE_CALLS = [
    ['accounts.requestCode', shopper.email],
    ['accounts.signIn', { email: shopper.email, code: '482913' }],
    ['accounts.signOut'],
    ['accounts.getProfile'],
    ['accounts.updateProfile', { defaultCityId: city.id }],
    ['accounts.deleteAccount'],
    ['accounts.listAddresses'],
    ['accounts.saveAddress', undefined, delivery],
    ['accounts.saveAddress', address.id, { label: 'Work' }],
    ['accounts.removeAddress', address.id],

    ['admin.listQueue', { kind: 'vendors' }],
    ['admin.getSubmission', submission.id],
    ['admin.approve', submission.id, ['registration']],
    ['admin.decline', submission.id, reason],
    ['admin.listVendors', { q: 'tide', state: 'verified' }],
    ['admin.getVendor', vendorId],
    ['admin.getImpact', vendorId],
    ['admin.listHistory', vendorId],
    ...['suspend', 'revoke', 'decline-appeal'].map((decision) => [
        'admin.decideOnVendor',
        vendorId,
        decision,
        { reason },
    ]),
    ['admin.decideOnVendor', vendorId, 'reinstate'],
    ['admin.getReport', report.id],
    ['admin.dismissReport', report.id],
    ['admin.takeDownOffer', massage.id, reason],
    ['admin.removeReview', fixtures.review.id, reason],
    ['admin.listRefunds'],
    ['admin.retryRefund', fixtures.failingRefund.id],
    ...LISTS.flatMap((list) => [
        ['admin.listEntries', list],
        ['admin.saveEntry', list, undefined, NEW_ENTRIES[list]],
        ['admin.saveEntry', list, entryId, NEW_ENTRIES[list]],
        ['admin.removeEntry', list, entryId],
    ]),
    ...['categories', 'banners', 'picks'].map((list) => ['admin.reorderEntries', list, [entryId]]),
    ['admin.listTimeZones'],

    [
        'bookings.create',
        {
            offerId: candles.id,
            quantity: 3,
            ...delivery,
            paymentMethod: 'cash',
            total: '100.00',
            amountDue: '0.00',
        },
        'key-1',
    ],
    ['bookings.list', { segment: 'upcoming' }],
    ['bookings.get', order.id],
    ...['confirm', 'deliver', 'complete', 'cancel'].map((action) => ['bookings.move', order.id, action]),

    ['catalog.checkHealth'],
    ['catalog.listCities'],
    ['catalog.nearestCity', { lat: '38.71', lng: '-9.14' }],
    ['catalog.listCategories'],
    ['catalog.getFeed', { cityId: city.id, viewed: [massage.id, candles.id] }],
    [
        'catalog.searchOffers',
        { q: 'crème & tea', payment: ['cash', 'online'], hideExpired: true, type: null },
    ],
    ['catalog.getOffer', massage.id],
    ['catalog.getOffer', candles.id],
    ['catalog.getAvailability', massage.id, { from: '2099-06-01', to: '2099-08-01' }],
    ['catalog.getVendor', vendorId],
    ['catalog.report', { subject: 'vendor', subjectId: vendorId, reason }],

    ['media.uploadMedia', file],
    ['media.uploadDocument', file],

    ['reviews.list', massage.id],
    ['reviews.getMine', massage.id],
    ['reviews.save', massage.id, { stars: 5, comment: 'Lovely.' }],
    ['reviews.remove', massage.id],

    ['vendor.apply', { name: 'Tide Spa', categoryId: category.id, cityId: city.id }],
    ['vendor.getProfile'],
    ['vendor.updateProfile', { description: 'Now with a sauna.' }],
    ['vendor.submitProfile'],
    ['vendor.getDashboard'],
    ['vendor.appeal', 'We have renewed our licence.'],
    ['vendor.listOffers'],
    ['vendor.getOffer', massage.id],
    ['vendor.saveOffer', undefined, { title: 'Sauna for two' }],
    ['vendor.saveOffer', massage.id, { stock: 3 }],
    ['vendor.submitOffer', massage.id],
    ['vendor.archiveOffer', massage.id],
    ['vendor.listIncoming', { reference: order.reference }],
];
