import { sql } from '../db/sql.js';
import { mailUser } from '../mail/mailUser.js';
import { DECISIONS } from './history.js';

const CORRECT_AND_RESEND = 'You can correct it in your Vendor area and send it again.';

// The subject and what to do next. A dismissed report is not here: its vendor never knew of it.
const DECISION_NEWS = {
    vendor_approved: [
        'Your business is verified',
        'Your badge is live, and you can now send offers for review.',
    ],
    vendor_declined: ['Your application was declined', CORRECT_AND_RESEND],
    vendor_edit_approved: ['Your profile changes are live', 'We approved them, and shoppers see them now.'],
    vendor_edit_declined: [
        'Your profile changes were declined',
        `Shoppers still see your checked profile. ${CORRECT_AND_RESEND}`,
    ],
    vendor_revoked: [
        'Your verification was revoked',
        'Your offers have left the app. Your bookings stand, and you can apply again in your Vendor area.',
    ],
    vendor_suspended: [
        'Your business is suspended',
        'Your offers are hidden. In your Vendor area you can serve the bookings that stand, and appeal once.',
    ],
    vendor_reinstated: [
        'Your business is reinstated',
        'The suspension is over, and what was live before is live again.',
    ],
    appeal_declined: ['Your appeal was declined', 'Your business stays suspended.'],
    offer_approved: ['Your offer is live', 'We approved it, and shoppers can find it now.'],
    offer_declined: ['Your offer was declined', CORRECT_AND_RESEND],
    offer_edit_approved: ['Your offer changes are live', 'We approved them, and shoppers see them now.'],
    offer_edit_declined: [
        'Your offer changes were declined',
        `The approved version stays on sale. ${CORRECT_AND_RESEND}`,
    ],
    offer_taken_down: ['Your offer was taken down', `Its bookings stand. ${CORRECT_AND_RESEND}`],
    review_removed: ['A review of your offer was removed', 'It no longer counts towards your rating.'],
};

export async function mailDecision(context, { decisionId }) {
    const decision = await context.db.one(sql`
        SELECT d.*, v.owner_id FROM (${DECISIONS} WHERE h.id = ${decisionId}) d JOIN vendors v ON v.id = d.vendor_id`);
    if (!DECISION_NEWS[decision.action]) return;
    const [subject, ...paragraphs] = DECISION_NEWS[decision.action];
    await mailUser(context, decision.ownerId, {
        subject,
        paragraphs,
        facts: { Offer: decision.offerTitle, Reason: decision.reason },
    });
}

const ACTIONS_TAKEN = {
    offer: 'taken the offer down',
    vendor: 'suspended the business',
    review: 'removed the review',
};

function outcomeOf({ subject, status }, isStillShown) {
    if (status === 'upheld') return `We have ${ACTIONS_TAKEN[subject]}.`;
    if (status === 'dismissed' && isStillShown) return 'We found nothing that breaks our rules this time.';
    return 'What you reported is no longer on Townpick.';
}

export async function mailReportOutcome(context, { reporterId, vendorId, offerId, ...report }) {
    const about = await context.db.one(sql`
        SELECT v.name, o.title,
            CASE WHEN o.id IS NULL THEN v.verified AND v.status = 'active'
                 ELSE EXISTS (SELECT FROM public_offers WHERE id = o.id) END AS is_still_shown
        FROM vendors v LEFT JOIN offers o ON o.id = ${offerId} WHERE v.id = ${vendorId}`);
    await mailUser(context, reporterId, {
        subject: 'We looked into your report',
        paragraphs: [
            outcomeOf(report, about.isStillShown),
            'Thank you for helping to keep Townpick trustworthy.',
        ],
        facts: { Business: about.name, Offer: about.title },
    });
}
