import { book } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { expect, test } from './support/fixtures.js';
import { signedIn } from './support/steps.js';

const storedOnDevice = ({ page }) => page.evaluate(() => JSON.stringify(localStorage));

test("a vendor's day: find, confirm, deliver, complete and cancel", async ({ town: { given }, phone }) => {
    const [product, service, shopper] = [await given.product(), await given.service(), await given.shopper()];
    const porto = await given.city({ name: 'Porto' });
    const order = await ok(book(shopper, product, { paymentMethod: 'partial', cityId: porto.id }));
    const reservation = await ok(
        book(shopper, service, { paymentMethod: 'online', note: 'We bring a dog.' }),
    );
    await signedIn(phone, product.vendor.owner);
    await phone.tap(/^Vendor area/);
    await phone.tap(/^To confirm: 2/);

    await phone.type('Find by reference', order.reference.slice(3).toLowerCase());
    await expect(phone.group(reservation.reference)).toHaveCount(0);
    await expect(phone.group('Cash to collect: €28.00')).toBeVisible();
    await phone.sees('This goes to Porto, outside Lisbon.');
    await phone.inspect('incoming-order');
    for (const move of ['Confirm', 'Mark delivered', 'Yes, delivered', 'Complete', 'Yes, complete it'])
        await phone.tap(move);
    await phone.sees('Completed');

    await phone.tap('Clear the search');
    await phone.sees('We bring a dog.');
    await phone.tap('Confirm');
    await phone.sees('A reservation paid online can be completed once it has started.');
    await expect(phone.button('Complete')).toBeDisabled();
    await phone.tap('Cancel');
    await phone.type('Reason', 'The sea is too rough.');
    await phone.tap('Cancel reservation');
    await phone.sees('Cancelled by you');
    expect((await ok(shopper.get(`/bookings/${reservation.id}`))).cancelReason).toBe('The sea is too rough.');
});

test('an admin retries a refund that keeps failing', async ({ town: { given, payments }, phone }) => {
    const [shopper, admin] = [await given.shopper(), await given.admin()];
    const { id } = await ok(book(shopper, await given.product(), { paymentMethod: 'online' }));
    const { refund } = payments;
    payments.refund = async () => ({ ok: false, message: 'The account has no funds.' });
    await ok(shopper.post(`/bookings/${id}/cancel`));
    await signedIn(phone, admin);
    await expect.poll(async () => (await ok(admin.get('/admin/refunds'))).total).toBe(1);

    await phone.open('/admin/refunds');
    await phone.sees('The account has no funds.');
    await phone.inspect('refunds-failing');
    payments.refund = refund;
    await phone.tap('Retry');

    await phone.sees('No refund is stuck');
    expect(payments.refunds).toHaveLength(1);
});

test('the profile sets the city, and a saved address fills the Order form', async ({
    town: { given },
    phone,
}) => {
    await given.product();
    await given.city({ name: 'Porto' });
    await signedIn(phone, await given.shopper());
    await phone.tap(/^Profile/);
    await phone.type('Phone', '123');
    await phone.select('Default city', 'Lisbon');
    await phone.tap('Save');
    await phone.sees('Enter a phone number with 8 to 15 digits.');
    await phone.type('Phone', '912 345 678');
    await phone.tap('Save');

    await phone.tap(/^Saved addresses/);
    await phone.tap('Add an address');
    await phone.type('Name for it', 'Work');
    await phone.type('Delivery address', 'Rua de Cedofeita 1');
    await phone.select('City', 'Porto');
    await phone.tap('Save');
    await phone.sees('Rua de Cedofeita 1, Porto');

    await phone.open();
    await expect(phone.button('Location: Lisbon')).toBeVisible();
    await phone.tap(/Spring bouquet/);
    await phone.tap('Order');
    await phone.tap('Work');
    await expect(phone.field('Delivery address')).toHaveValue('Rua de Cedofeita 1');
    await expect(phone.field('Phone')).toHaveValue('912 345 678');
    await phone.sees(/is based in Lisbon, and may decline/);
});

test('signing out revokes the token and leaves nothing personal, even from a late reply', async ({
    town: { given, guest, url },
    phone,
}) => {
    const shopper = await given.shopper();
    const { reference } = await ok(book(shopper, await given.product()));
    await signedIn(phone, shopper);
    await phone.tab('My bookings');
    await expect.poll(() => storedOnDevice(phone)).toContain(reference);

    const held = [];
    await phone.page.route(`${url}/bookings?segment=upcoming`, async (route) =>
        held.push({ route, response: await route.fetch() }),
    );
    await phone.tab('My bookings');
    await expect.poll(() => held.length).toBe(1);
    await phone.tab('Account');
    await phone.tap('Sign out');
    await phone.tap('Sign out', phone.page.getByRole('alertdialog'));
    await phone.sees('Welcome to Townpick');
    const [{ route, response }] = held;
    await route.fulfill({ response });

    await phone.tab('Home');
    await expect.poll(() => storedOnDevice(phone)).toContain('discover');
    expect(await storedOnDevice(phone)).not.toMatch(
        new RegExp(`${reference}|Ribeiro|Flores|example.test|token`),
    );
    const { authorization } = route.request().headers();
    await expect.poll(async () => (await guest.get('/me', undefined, { authorization })).status).toBe(401);
});

test('deleting the account says what will happen, and then does it', async ({ town: { given }, phone }) => {
    const shopper = await given.shopper();
    await signedIn(phone, shopper);
    await phone.tap('Delete account');
    await phone.sees('Your reviews are removed');
    await phone.tap('Delete my account');
    await phone.tap('Delete for good');
    await phone.sees('Welcome to Townpick');
    await refused(shopper.get('/me'), 401);
});
