import { toDecimal } from '@townpick/rules';
import { sql } from '../db/sql.js';
import { notFound } from '../http/errors.js';
import { cardUrl, presentGallery } from '../media/urls.js';
import { usableMethods } from '../payments/provider.js';
import { presentCard } from './cards.js';

export const offerIsGone = () => notFound('This offer is no longer available.');

function presentOffer(context, offer) {
    const { settings } = context;
    const card = presentCard(settings, offer);
    return {
        availablePaymentMethods: usableMethods(context, offer.paymentMethods),
        ...offer,
        ...card,
        media: presentGallery(settings, offer.media),
        deliveryFee: toDecimal(offer.deliveryFee, offer.currency),
        vendor: {
            ...card.vendor,
            logoUrl: cardUrl(settings, offer.vendorLogoPath),
            address: offer.vendorAddress,
        },
    };
}

export async function getOffer(context, offerId) {
    const offer = await context.db.oneWide(sql`
        SELECT o.*, category.name AS category_name, city.label AS city_name, pick.note AS pick_note
        FROM public_offers o
        JOIN categories category ON category.id = o.category_id
        JOIN cities city ON city.id = o.city_id
        LEFT JOIN running_picks pick ON pick.offer_id = o.id AND NOT o.expired AND NOT o.sold_out
        WHERE o.id = ${offerId}`);
    if (!offer) throw offerIsGone();
    return presentOffer(context, offer);
}
