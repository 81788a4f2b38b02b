import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertFields, assertSilentOn } from '../support/assertions.js';
import { ok, refused } from '../support/client.js';
import { idsOf } from '../support/lookups.js';
import { startMarketplace } from '../support/marketplace.js';

const {
    admin,
    applicant,
    completedOrder,
    decide,
    draftOffer,
    given,
    historyOf,
    jobsDone,
    liveOffer,
    mailbox,
    queueOf,
    stop,
    verifiedVendor,
} = await startMarketplace();
after(stop);

const COMPLAINT = 'They asked me to pay twice.';

const report = (reporter, subject, { id }, reason = COMPLAINT) =>
    reporter.post('/reports', { subject, subjectId: id, reason });
const dismiss = ({ id }) => admin.post(`/admin/reports/${id}/dismiss`);

async function reportableThings() {
    const vendor = await verifiedVendor();
    const offer = await liveOffer(vendor);
    const author = await given.shopper();
    await completedOrder(author, offer);
    const review = await ok(author.put(`/offers/${offer.id}/review`, { stars: 1, comment: 'Rude words.' }));
    return { vendor, offer, review: { ...review, owner: author } };
}

const ACTIONS = {
    offer: [decide.takeDown, /taken the offer down/],
    vendor: [decide.suspend, /suspended the business/],
    review: [
        ({ id }) => admin.post(`/admin/reviews/${id}/remove`, { reason: 'Abusive.' }),
        /removed the review/,
    ],
};

for (const [subject, [act, outcome]] of Object.entries(ACTIONS)) {
    test(`acting on a reported ${subject} tells every reporter, and never tells the vendor who they are`, async () => {
        const things = await reportableThings();
        const { vendor, offer } = things;
        const reporters = [await given.shopper({ fullName: 'Zita Quental' }), await given.shopper()];
        const reports = [
            await ok(report(reporters[0], subject, things[subject])),
            await ok(report(reporters[1], subject, things[subject])),
        ];
        assert.deepEqual(idsOf(await queueOf(vendor)), idsOf(reports));
        const detail = await ok(admin.get(`/admin/reports/${reports[0].id}`));
        assertFields(detail, { subject, reason: COMPLAINT, reporterName: 'Zita Quental' });
        assert.equal(detail[subject].id, things[subject].id);

        await ok(act(things[subject]));
        await jobsDone();
        assert.deepEqual(await queueOf(vendor), []);
        const [{ reason }] = await historyOf(vendor);
        for (const { user } of reporters)
            assertSilentOn(await mailbox.waitFor(user.email, outcome), [reason]);
        const mailsToVendor = mailbox.sent.filter(({ to }) => to === vendor.owner.user.email);
        const { id, email } = reporters[0].user;
        assertSilentOn(
            [mailsToVendor, await vendor.read(), await offer.read()],
            [id, email, 'Quental', COMPLAINT],
        );
    });
}

test('a shopper has one open report on each thing, and hears when it is dismissed', async () => {
    const things = await reportableThings();
    const reporter = await given.shopper();
    const reports = {};
    for (const [subject, thing] of Object.entries(things)) {
        reports[subject] = await ok(report(reporter, subject, thing));
        await refused(report(reporter, subject, thing), 409);
    }
    await jobsDone();
    const mailsBefore = mailbox.sent.length;

    await ok(dismiss(reports.vendor));
    await refused(dismiss(reports.vendor), 409);
    await jobsDone();
    assert.deepEqual(
        mailbox.sent.slice(mailsBefore).map(({ to }) => to),
        [reporter.user.email],
    );
    assert.equal((await historyOf(things.vendor))[0].action, 'report_dismissed');
    assert.deepEqual(idsOf(await queueOf(things.vendor)), idsOf([reports.offer, reports.review]));
    await ok(report(reporter, 'vendor', things.vendor));
});

const DISAPPEARANCES = [
    ['review', 'is deleted', ({ review, offer }) => review.owner.delete(`/offers/${offer.id}/review`)],
    ['review', "goes with its author's account", ({ review }) => review.owner.delete('/me')],
    ['vendor', 'leaves', ({ vendor }) => vendor.owner.delete('/me')],
    [
        'offer',
        'is archived before it can be taken down',
        ({ offer }, filed) => ok(offer.archive()).then(() => dismiss(filed)),
    ],
];

for (const [subject, how, disappear] of DISAPPEARANCES) {
    test(`the reporter hears when the ${subject} ${how}`, async () => {
        const [things, reporter] = [await reportableThings(), await given.shopper()];
        await ok(disappear(things, await ok(report(reporter, subject, things[subject]))));
        await mailbox.waitFor(reporter.user.email, /no longer on Townpick/);
        assert.deepEqual(await queueOf(things.vendor), []);
    });
}

test('a report needs a reason, and something that a shopper can see', async () => {
    const reporter = await given.shopper();
    const vendor = await verifiedVendor();
    await refused(report(reporter, 'vendor', vendor, ' '), 400);
    await refused(report(reporter, 'vendor', await applicant()), 404);
    await refused(report(reporter, 'offer', await draftOffer(vendor)), 404);
    await refused(report(reporter, 'review', { id: randomUUID() }), 404);
});
