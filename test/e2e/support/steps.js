// Stretches of a journey that several tests walk.
import { openAsBlob } from 'node:fs';
import { ok } from '../../support/client.js';
import { sampleFile } from './fixtures.js';

export const VENDOR_CHECKS = [/Registration matches/, /trades at this address/, /answered on this phone/];
export const OFFER_CHECKS = [/price and saving/, /pictures and text/, /terms are clear/];

export async function signedIn(phone, { user }) {
    await phone.signIn(user.email);
    return phone;
}

export async function uploaded(owner, name, route = '/media') {
    const form = new FormData();
    form.append('file', await openAsBlob(sampleFile(name)));
    const { url, kind } = await ok(owner.post(route, form));
    return { path: new URL(url).pathname, kind };
}

/** From a product's page to Checkout. */
export async function fillOrder(phone, quantity = 1) {
    await phone.tap('Order');
    await phone.type('Quantity', String(quantity));
    await phone.type('Phone', '+1 (202) 555-0142');
    await phone.type('Delivery address', 'Rua das Flores 8');
    await phone.tap('Continue');
}

/** From the Booking form to Checkout, for a day next month, which is always more than 24 hours away. */
export async function fillReservation(phone, people) {
    await phone.page.getByRole('radiogroup', { name: 'Time' }).waitFor();
    await phone.tap('Next month');
    await phone.tap(/^\w{3} 15 /);
    await phone.choose(/^10:00/);
    await phone.type('People', String(people));
    await phone.tap('Continue');
}

export async function payOnline(phone) {
    await phone.choose(/^Online/);
    await phone.tap('Confirm');
    await phone.tap(/^Pay €/);
}

/** From the Account tab to the Vendor area. */
export async function applyAsVendor(phone, { name, category, city }) {
    await phone.tap(/^Sell on Townpick/);
    await phone.type('Business name', name);
    await phone.select('Category', category);
    await phone.select('City', city);
    await phone.type('Street address', 'Rua do Forno 3');
    await phone.type('Business phone', '+351 210 555 010');
    await phone.tap('Continue');
    await phone.type('Legal name', `${name}, Lda.`);
    await phone.type('Registration number', 'PT 501 234 567');
    await phone.upload('Add a photo of a document', sampleFile('certificate.png'));
    await phone.sees('Document 1');
    await phone.tap('Continue');
    await phone.tap('Submit');
    await phone.sees('We are checking your business');
}

export async function approveFromQueue(admin, item, checks) {
    await admin.open('/admin/queue');
    await admin.tap(item);
    await admin.tick(...checks);
    await admin.tap('Approve');
    await admin.sees('All clear');
}

export async function declineFromQueue(admin, item, reason) {
    await admin.open('/admin/queue');
    await admin.tap(item);
    await admin.tap('Decline');
    await admin.type('Reason', reason);
    await admin.tap('Send decision');
    await admin.sees('All clear');
}
