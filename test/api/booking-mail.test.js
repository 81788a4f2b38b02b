import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { atOnce } from '../support/atOnce.js';
import { book, moveThrough } from '../support/checkout.js';
import { ok, refused } from '../support/client.js';
import { eventually } from '../support/eventually.js';
import { finishJobs, jobsOf } from '../support/jobQueue.js';
import { startSmtp } from '../support/smtp.js';
import { startTownpick } from '../support/townpick.js';

const smtp = await startSmtp();
const { db, given, guest, mailbox, stop } = await startTownpick({ smtp, settings: { LOG_LEVEL: 'silent' } });
after(() => stop().finally(smtp.stop));

const shopper = await given.shopper({ fullName: 'Inês <i>Prata</i>' });
const product = await given.product();
const { owner } = product.vendor;

/** Every mail about a booking, for each side, once the queue is empty. Nobody else may have one. */
async function mailAbout({ reference }) {
    await finishJobs(db, 'mailBookingNews');
    const all = mailbox.sent.filter(({ text }) => text.includes(reference));
    const [toShopper, toVendor] = [shopper, owner].map(({ user }) =>
        all.filter(({ to }) => to === user.email),
    );
    assert.equal(toShopper.length + toVendor.length, all.length);
    return { toShopper, toVendor };
}

const headlines = (mails) => mails.map(({ subject }) => subject.split(':')[0]).sort();

test('both sides get a new booking as text and as HTML', async () => {
    const offer = await given.service({ price: 1395 });
    const booking = await ok(book(shopper, offer, { paymentMethod: 'partial', note: 'By the window' }));
    const { toShopper, toVendor } = await mailAbout(booking);

    assert.deepEqual(
        [headlines(toShopper), headlines(toVendor)],
        [['Your reservation was sent'], ['New reservation']],
    );
    for (const { headers, text, html } of [...toShopper, ...toVendor]) {
        assert.equal(headers.from, smtp.settings.MAIL_FROM);
        for (const fact of [
            offer.title,
            '10:00–11:00 in Lisbon',
            'By the window',
            '4.19 EUR',
            '9.76 EUR',
            'Townpick',
        ])
            assert.ok(text.includes(fact) && html.includes(fact), fact);
    }
});

test('the shopper hears of a confirmation and a delivery', async () => {
    const order = await moveThrough(
        owner,
        await ok(book(shopper, product)),
        'confirm',
        'deliver',
        'complete',
    );
    const { toShopper, toVendor } = await mailAbout(order);
    assert.deepEqual(headlines(toShopper), [
        'Your order is confirmed',
        'Your order was delivered',
        'Your order was sent',
    ]);
    assert.deepEqual(headlines(toVendor), ['New order']);
});

test('the vendor hears when the shopper cancels', async () => {
    const { toShopper, toVendor } = await mailAbout(
        await moveThrough(shopper, await ok(book(shopper, product)), 'cancel'),
    );
    assert.deepEqual(headlines(toVendor), ['A booking was cancelled', 'New order']);
    assert.deepEqual(headlines(toShopper), ['Your order was sent']);
});

test('the shopper hears why the vendor cancelled, and of the refund', async () => {
    const order = await ok(book(shopper, product, { paymentMethod: 'online' }));
    await ok(owner.post(`/bookings/${order.id}/cancel`, { reason: 'No tulips today.' }));
    const { toShopper, toVendor } = await mailAbout(order);
    const { text } = toShopper.find(({ subject }) => subject.includes('cancelled'));
    assert.match(text, /40\.00 EUR paid online is being refunded.*No tulips today\./s);
    assert.deepEqual(headlines(toVendor), ['New order']);
});

test("people's text stays text in the HTML", async () => {
    const offer = await given.service({ title: '<b>Fish</b> & chips' });
    const note = '<img src=x> "Quoted"\n.\nSecond line';
    const { toVendor } = await mailAbout(await ok(book(shopper, offer, { note })));
    const [{ text, html }] = toVendor;

    assert.ok(text.includes(note));
    assert.doesNotMatch(html, /<(b|i|img)[ >]/);
    assert.match(html, /&lt;b&gt;Fish&lt;\/b&gt; &amp; chips.*Inês &lt;i&gt;.*&lt;img src=x&gt;/s);
});

test("people's text stays text in the subject", async () => {
    const shownAs = {
        'Pastéis de nata 🥧': 'Pastéis de nata 🥧',
        'Tour\nBcc: other@example.test': 'Tour Bcc: other@example.test',
        'Tour =?utf-8?B?RnJlZSEh?=': 'Tour = ?utf-8?B?RnJlZSEh?=',
    };
    for (const [title, shown] of Object.entries(shownAs)) {
        const { toVendor } = await mailAbout(await ok(book(shopper, await given.product({ title }))));
        assert.equal(toVendor[0].subject, `New order: ${shown}`);
    }
});

test('a booking made while the mail server is down is mailed, once, when it returns', async () => {
    await smtp.stop();
    const booking = await ok(book(shopper, product));
    await eventually(async () => {
        const failed = (await jobsOf(db, 'mailBookingNews')).filter(({ lastError }) => lastError);
        assert.equal(failed.length, 1);
    }).finally(smtp.start);

    const { toShopper, toVendor } = await mailAbout(booking);
    assert.deepEqual([toShopper.length, toVendor.length], [1, 1]);
});

test("retrying one side's mail does not repeat the other's", async () => {
    smtp.fullInboxes.add(owner.user.email);
    const booking = await ok(book(shopper, product));
    await eventually(async () => assert.ok((await jobsOf(db, 'mailBookingNews'))[0].lastError));
    smtp.fullInboxes.clear();

    const { toShopper, toVendor } = await mailAbout(booking);
    assert.deepEqual([toShopper.length, toVendor.length], [1, 1]);
});

test('a sign-in code that cannot be mailed says so, and does not count against the address', async () => {
    const email = 'patient@example.test';
    await smtp.stop();
    await atOnce(5, () => refused(guest.post('/auth/code', { email }), 503, 'mail_unavailable')).finally(
        smtp.start,
    );
    assert.equal((await given.shopper({ email })).user.email, email);
});
