import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { ok } from '../support/client.js';
import { startMarketplace } from '../support/marketplace.js';
import { SEED } from '../support/property.js';
import { isSelling, MOVES, newSubject } from '../support/trustModel.js';

const { applicant, decide, draftOffer, given, guest, stop } = await startMarketplace();
after(stop);

const someOf = (choices) =>
    fc.record(
        Object.fromEntries(
            Object.entries(choices).map(([field, values]) => [field, fc.constantFrom(...values)]),
        ),
        { requiredKeys: [] },
    );

// Moves come in the runs that people make them in, or few sequences would get as far as an approval.
const REVIEW_RUNS = [
    ['edit'],
    ['edit', 'submit'],
    ['approve'],
    ['approveEarlier'],
    ['decline'],
    ['submit', 'approve'],
    ['edit', 'submit', 'approve'],
    ['edit', 'submit', 'decline'],
    ['edit', 'submit', 'edit', 'approve'],
];

const turnsOn = (subjects, runs, edits) =>
    fc.record({
        shop: fc.nat(1),
        subject: fc.constantFrom(...subjects),
        moves: fc.constantFrom(...REVIEW_RUNS, ...runs),
        fields: someOf(edits),
    });

const anyTurn = fc.oneof(
    turnsOn(
        ['vendor'],
        [
            ['suspend'],
            ['reinstate'],
            ['reinstate', 'approve'],
            ['revoke'],
            ['edit', 'submit', 'revoke', 'approve'],
        ],
        {
            name: ['Corner Bakery', 'Mill House', 'Crumb'],
            address: ['Rua do Forno 3', 'Largo Novo 9'],
        },
    ),
    turnsOn(
        ['first', 'second'],
        [['takeDown'], ['archive'], ['restock'], ['edit', 'submit', 'archive', 'approve']],
        {
            title: ['Sourdough box', 'Rye box', 'Seed box'],
            price: ['30.00', '12.50', '99.00'],
        },
    ),
);

const OPENING = ['vendor', 'first'].map((subject) => ({ shop: 0, subject, moves: ['submit', 'approve'] }));

// Each gives the real call, or nothing where there is no submission to make it on.
const CALLS = {
    edit: ({ real }, fields) => real.edit(fields),
    async submit({ real, sent }) {
        const reply = await real.submit();
        if (reply.status === 201 && reply.body.id !== sent.at(-1)?.id) sent.push(reply.body);
        return reply;
    },
    approve: ({ sent }) => sent.at(-1) && decide.approve(sent.at(-1)),
    approveEarlier: ({ sent }) => sent.at(-2) && decide.approve(sent.at(-2)),
    decline: ({ sent }) => sent.at(-1) && decide.decline(sent.at(-1)),
    suspend: ({ real }) => decide.suspend(real),
    reinstate: ({ real }) => decide.reinstate(real),
    revoke: ({ real }) => decide.revoke(real),
    takeDown: ({ real }) => decide.takeDown(real),
    archive: ({ real }) => real.archive(),
    restock: ({ real }) => real.edit({ stock: 50 }),
};

async function newShop(cityId) {
    const tracked = (real, working) => ({ real, sent: [], ...newSubject(working) });
    const vendor = await applicant({ cityId });
    async function pickedDraft() {
        const offer = await draftOffer(vendor);
        await given.row('picks', { offerId: offer.id, note: 'Worth it.' });
        return tracked(offer, { title: offer.title, price: offer.price });
    }
    return {
        vendor: tracked(vendor, { name: vendor.name, address: vendor.address }),
        first: await pickedDraft(),
        second: await pickedDraft(),
    };
}

const cardsById = (cards) =>
    Object.fromEntries(
        cards.map(({ id, title, price, vendor }) => [id, { title, price, vendorName: vendor.name }]),
    );

async function readEach(path, subjects) {
    const replies = await Promise.all(subjects.map(({ real }) => guest.get(`${path}/${real.id}`)));
    return Promise.all(replies.filter(({ status }) => status !== 404).map(ok));
}

async function whatGuestsRead(cityId, shops) {
    const [pages, details, feed, search] = await Promise.all([
        readEach(
            '/vendors',
            shops.map(({ vendor }) => vendor),
        ),
        readEach(
            '/offers',
            shops.flatMap(({ first, second }) => [first, second]),
        ),
        ok(guest.get(`/feed?cityId=${cityId}`)),
        ok(guest.get(`/offers?cityId=${cityId}&q=box`)),
    ]);
    return {
        pages: pages.map(({ name, address, verified }) => ({ name, address, verified })),
        offerLists: [details, search.items, feed.picks, feed.new, feed.discover].map(cardsById),
    };
}

function whatWasApproved(shops) {
    const cards = shops.flatMap(({ vendor, first, second }) =>
        [first, second]
            .filter((offer) => offer.live && isSelling(vendor))
            .map(({ real, approved }) => ({ id: real.id, ...approved, vendor: vendor.approved })),
    );
    const pages = shops
        .filter(({ vendor }) => vendor.approved)
        .map(({ vendor }) => ({ ...vendor.approved, verified: isSelling(vendor) }));
    return { pages, offers: cardsById(cards) };
}

test('after any vendor and admin actions, guests read exactly the approved offers of vendors in good standing', async () => {
    const movesAccepted = new Set();

    async function makeMove(move, subject, vendor, fields) {
        const reply = await CALLS[move](subject, fields);
        if (!reply) return;
        const change = MOVES[move](subject, vendor, fields);
        assert.equal(reply.status < 300 ? 'done' : reply.status, change ? 'done' : 409, move);
        Object.assign(subject, change);
        if (change) movesAccepted.add(move);
    }

    async function play(turns) {
        const { id: cityId } = await given.city();
        const shops = [await newShop(cityId), await newShop(cityId)];
        for (const { shop, subject, moves, fields } of [...OPENING, ...turns]) {
            for (const move of moves) {
                await makeMove(move, shops[shop][subject], shops[shop].vendor, fields);
                const [read, approved] = [await whatGuestsRead(cityId, shops), whatWasApproved(shops)];
                assert.deepEqual(read.pages, approved.pages);
                for (const offers of read.offerLists) assert.deepEqual(offers, approved.offers);
            }
        }
    }

    await fc.assert(fc.asyncProperty(fc.array(anyTurn, { maxLength: 40, size: 'max' }), play), {
        seed: SEED,
        numRuns: 6,
        unbiased: true,
    });
    assert.deepEqual(
        Object.keys(MOVES).filter((move) => !movesAccepted.has(move)),
        ['approveEarlier'],
        'The sequences reach every move',
    );
});
