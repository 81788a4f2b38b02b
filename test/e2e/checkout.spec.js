import { sql } from '@townpick/server/db/sql.js';
import { ok } from '../support/client.js';
import { expect, test as base } from './support/fixtures.js';
import { fillOrder, fillReservation, payOnline, signedIn } from './support/steps.js';

const test = base.extend({
    /** A shopper at Checkout with two items at €30 and €10 delivery. Gives their bookings' totals. */
    async bookedTotals({ town: { given }, phone }, use) {
        const offer = await given.product();
        const { user } = await given.shopper();
        await signedIn(phone, { user });
        await phone.open(`/offers/${offer.id}`);
        await fillOrder(phone, 2);
        await expect(phone.group('Total: €70.00')).toBeVisible();
        await use(async () =>
            (await ok((await given.shopper(user)).get('/bookings'))).items.map(({ total }) => total),
        );
    },
});

test('a guest finds a deal, signs up, pays and sees the booking', async ({ town: { given }, newPhone }) => {
    await given.service();
    const phone = await newPhone({ timezoneId: 'Europe/Berlin' });
    await phone.open();
    await phone.tap(/Sunset kayak tour/);
    await phone.tap('Book');
    await phone.enterCode(' New.Shopper@Example.TEST ', 'Inês Carvalho');

    await phone.tap('Continue');
    await phone.sees('Choose a time.');
    await fillReservation(phone, 9);
    await phone.sees('Enter a whole number from 1 to 8.');
    await phone.type('People', '2');
    await phone.tap('Continue');
    await phone.sees(/ 15 .* · 10:00 \(Lisbon time\)/);
    await phone.tap('Confirm');
    await phone.sees('Choose how you will pay.');
    await payOnline(phone);

    await phone.tap('Add to calendar');
    await phone.sees(/ 15 .*, 11:00$/);
    await phone.sees(/ 15 .*, 12:00$/);
    await phone.sees('Ventomar Outdoors, Rua do Cais 12, Lisbon');
    await phone.tap('Done');
    await phone.tap('Go to My bookings');
    await expect(phone.button(/Sunset kayak tour/)).toContainText(/Pending.*2 people.*Paid online€200.00/);
});

test('a declined card books nothing, and another try succeeds', async ({ town, phone, bookedTotals }) => {
    phone.expectFailedRequest(/402/);
    await phone.choose(/^Online/);
    await phone.tap('Confirm');
    await phone.tap('Pay with a card that fails');
    await phone.sees('The test card was declined.');
    await phone.inspect('checkout-declined');
    expect(await bookedTotals()).toEqual([]);

    await payOnline(phone);
    await phone.sees('Order sent');
    expect(town.payments.charges).toHaveLength(1);
});

test('when the answer is lost, Retry finishes the same booking with one charge', async ({
    town,
    phone,
    bookedTotals,
}) => {
    phone.expectFailedRequest(/ERR_FAILED/);
    await phone.page.route(`${town.url}/bookings`, (route) => route.fetch().then(() => route.abort()), {
        times: 1,
    });
    await payOnline(phone);
    await phone.sees('Your payment is being confirmed');
    await phone.inspect('checkout-unconfirmed');

    await phone.tap('Retry');

    await phone.sees('Order sent');
    expect(await bookedTotals()).toEqual(['70.00']);
    expect(town.payments.charges).toHaveLength(1);
});

test('a double tap books once', async ({ phone, bookedTotals }) => {
    await phone.choose(/^Cash/);
    await phone.button('Confirm').evaluate((button) => [button.click(), button.click()]);
    await phone.sees('Order sent');
    expect(await bookedTotals()).toEqual(['70.00']);
});

test('Checkout cannot be left, and paid for again, while a payment is on its way', async ({
    town,
    phone,
    bookedTotals,
}) => {
    const held = new Promise((hold) => phone.page.route(`${town.url}/bookings`, hold, { times: 1 }));
    await payOnline(phone);
    const route = await held;

    await phone.tap('Back');
    await expect(phone.button('Confirm')).toBeDisabled();

    await route.continue();
    await phone.sees('Order sent');
    expect(await bookedTotals()).toEqual(['70.00']);
});

test("someone else who signs in after a session ends does not get the first person's draft", async ({
    town,
    phone,
    bookedTotals,
}) => {
    phone.expectFailedRequest(/401/);
    await town.db.run(sql`DELETE FROM sessions`);
    await phone.choose(/^Cash/);
    await phone.tap('Confirm');

    await phone.enterCode('other@example.test', 'Tiago Faria');

    await phone.sees('Nothing to check out yet');
    await phone.tap('Back');
    await expect(phone.field('Delivery address')).toHaveValue('');
    expect(await bookedTotals()).toEqual([]);
});

test('a price that changes in mid-checkout is shown, and asked about again', async ({
    town,
    phone,
    bookedTotals,
}) => {
    phone.expectFailedRequest(/409/);
    await phone.page.route(
        `${town.url}/bookings`,
        (route) => town.db.run(sql`UPDATE offers SET price = 3500`).then(() => route.continue()),
        { times: 1 },
    );
    await phone.choose(/^Cash/);
    await phone.tap('Confirm');
    await phone.sees(/^The total is now €80.00/);
    expect(await bookedTotals()).toEqual([]);

    await phone.tap('Confirm');
    await phone.sees('Order sent');
    expect(await bookedTotals()).toEqual(['80.00']);
});

test('a session that ends in mid-checkout returns to the same draft', async ({
    town,
    phone,
    bookedTotals,
}) => {
    phone.expectFailedRequest(/401/);
    const { email } = await town.db.one(sql`SELECT email FROM users WHERE role = 'shopper'`);
    await town.db.run(sql`DELETE FROM sessions`);
    await phone.choose(/^Cash/);
    await phone.tap('Confirm');

    await phone.enterCode(email);
    await phone.tap('Confirm');

    await phone.sees('Order sent');
    expect(await bookedTotals()).toEqual(['70.00']);
});

test('leaving the form loses nothing that was typed', async ({ phone, bookedTotals }) => {
    await phone.tap('Back');
    await phone.tap('Back');
    await phone.tap('Order');
    await expect(phone.field('Delivery address')).toHaveValue('Rua das Flores 8');
    await expect(phone.field('Quantity')).toHaveValue('2');
    expect(await bookedTotals()).toEqual([]);
});

test.describe('without a payment provider', () => {
    test.use({ serverOptions: { payments: null } });

    test('only cash can be chosen', async ({ phone, bookedTotals }) => {
        await expect(phone.radio('Online Not available right now')).toBeDisabled();
        await expect(phone.radio('Partial Not available right now')).toBeDisabled();
        await phone.tap('Confirm');
        await phone.sees('Order sent');
        expect(await bookedTotals()).toEqual(['70.00']);
    });
});
