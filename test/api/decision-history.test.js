import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { sql } from '@townpick/server/db/sql.js';
import { assertFields } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';

const { admin, applicant, db, decide, draftOffer, historyOf, jobsDone, mailbox, stop, verifiedVendor } =
    await startMarketplace();
after(stop);

/** The mails that a vendor's owner gets because of `act`. */
async function mailsFrom(act, { owner }) {
    await jobsDone();
    const before = mailbox.sent.length;
    await act();
    await jobsDone();
    return mailbox.sent.slice(before).filter(({ to }) => to === owner.user.email);
}

test('every decision is recorded with who, what, when and why, and mailed once', async (t) => {
    const vendor = await applicant();
    const offer = await draftOffer(vendor);
    const approving = (subject) => async () => decide.approve(await subject.send());
    const declining = (subject, edits) => async (reason) => decide.decline(await subject.send(edits), reason);
    async function decliningAppeal(reason) {
        await ok(vendor.owner.post('/vendor/appeal', { message: 'Please look again.' }));
        return admin.post(`/admin/vendors/${vendor.id}/decline-appeal`, { reason });
    }
    const decisions = [
        ['vendor_declined', declining(vendor), /application was declined/, 'The scan is cut off.'],
        ['vendor_approved', approving(vendor), /verified/],
        [
            'vendor_edit_declined',
            declining(vendor, { name: 'No. 1 Bakery' }),
            /declined/,
            'Not the registered name.',
        ],
        ['vendor_edit_approved', approving(vendor), /changes are live/],
        ['offer_declined', declining(offer), /offer was declined/, 'A stock photo.'],
        ['offer_approved', approving(offer), /offer is live/],
        ['offer_edit_declined', declining(offer, { oldPrice: '90' }), /declined/, 'It never cost 90.'],
        ['offer_edit_approved', approving(offer), /changes are live/],
        [
            'offer_taken_down',
            (reason) => decide.takeDown(offer, reason),
            /taken down/,
            'Allergens are missing.',
        ],
        [
            'vendor_suspended',
            (reason) => decide.suspend(vendor, { reason }),
            /suspended/,
            'Orders never arrive.',
        ],
        ['appeal_declined', decliningAppeal, /appeal was declined/, 'No proof of delivery.'],
        ['vendor_reinstated', () => decide.reinstate(vendor), /reinstated/],
        [
            'vendor_revoked',
            (reason) => decide.revoke(vendor, reason),
            /revoked/,
            'The company was dissolved.',
        ],
    ];

    for (const [action, make, headline, reason = null] of decisions) {
        await t.test(action, async () => {
            const [mail, ...others] = await mailsFrom(() => ok(make(reason)), vendor);
            const subject = action.startsWith('offer') ? offer : vendor;
            assert.deepEqual(others, []);
            assert.match(mail.subject, headline);
            for (const fact of [reason, subject.title].filter(Boolean))
                assert.ok(mail.text.includes(fact), fact);
            const [newest] = await historyOf(vendor);
            assertFields(newest, {
                action,
                reason,
                subjectId: subject.id,
                adminId: admin.user.id,
                adminName: admin.user.fullName,
            });
        });
    }

    const times = (await historyOf(vendor)).map(({ createdAt }) => createdAt);
    assert.equal(times.length, decisions.length);
    assert.deepEqual(times, times.toSorted().reverse());
});

test('an approval records its checks, and a refused one records and mails nothing', async () => {
    const vendor = await applicant();
    const submission = await vendor.send();
    const mails = await mailsFrom(() => refused(decide.approve({ ...submission, checks: [] }), 400), vendor);
    assert.deepEqual([mails, await historyOf(vendor)], [[], []]);

    await ok(decide.approve(submission));
    assert.deepEqual((await historyOf(vendor))[0].checks, ['registration', 'address', 'phone']);
});

test('a reason is mailed as text, never as markup', async () => {
    const vendor = await verifiedVendor();
    const [{ html }] = await mailsFrom(() => ok(decide.revoke(vendor, 'Prices <b>doubled</b>')), vendor);
    assert.match(html, /Prices &lt;b&gt;doubled/);
});

test('the database refuses to rewrite the history', async () => {
    const vendor = await verifiedVendor();
    await ok(decide.suspend(vendor));
    const rewrites = [
        sql`UPDATE history SET action = 'vendor_approved', reason = NULL`,
        sql`UPDATE history SET reason = 'Another reason'`,
        sql`DELETE FROM history`,
        sql`TRUNCATE history CASCADE`,
    ];
    for (const rewrite of rewrites) await assert.rejects(db.run(rewrite), /append-only/);
});

test('an unknown vendor has no history', () =>
    refused(admin.get(`/admin/vendors/${randomUUID()}/history`), 404));
