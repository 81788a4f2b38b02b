import { accountCalls } from './accounts';
import { adminCalls } from './admin';
import { bookingCalls } from './bookings';
import { catalogCalls } from './catalog';
import { createClient } from './client';
import { mediaCalls } from './media';
import { reviewCalls } from './reviews';
import { vendorCalls } from './vendor';

/** Every call that the app makes. Each gives the reply's body, or fails with an ApiError. */
export function createApi(baseUrl) {
    const client = createClient(baseUrl);
    return {
        accounts: accountCalls(client),
        admin: adminCalls(client),
        bookings: bookingCalls(client),
        catalog: catalogCalls(client),
        media: mediaCalls(client),
        reviews: reviewCalls(client),
        vendor: vendorCalls(client),
    };
}
