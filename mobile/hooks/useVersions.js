import { countOf, SOCIAL_NETWORKS } from '@townpick/rules';
import { PAYMENT_LABELS } from '../constants/labels';
import { showDate } from '../utils/dates';
import { showMoney } from '../utils/money';
import { showPosition } from '../utils/position';
import { groupSlots } from '../utils/slots';
import { useCategories } from './catalog';
import { useCities } from './places';

const onePicture = (url) => ({ pictures: url ? [{ url }] : [] });

/** Spells out every reviewed field of a profile or an offer, by label, for an admin to read or compare. */
export function useVersions() {
    const { nameOf } = useCategories();
    const { find } = useCities();

    const ofProfile = (profile) => ({
        'Business name': profile.name,
        'Legal name': profile.legalName,
        'Registration number': profile.registrationNumber,
        Documents: { documents: profile.documents },
        Address: profile.address,
        City: find(profile.cityId)?.label,
        Position: profile.lat !== null && showPosition(profile),
        Phone: profile.phone,
        'E-mail': profile.email,
        Category: nameOf(profile.categoryId),
        Description: profile.description,
        Website: profile.website,
        ...Object.fromEntries(
            Object.entries(SOCIAL_NETWORKS).map(([network, { name }]) => [name, profile[network]]),
        ),
        Logo: onePicture(profile.logoUrl),
        Cover: onePicture(profile.coverUrl),
        'Photos and videos': { pictures: profile.media },
    });

    function ofOffer(offer) {
        const money = (amount) => amount && showMoney(amount, offer.currency);
        const isProduct = offer.type === 'product';
        const slots = groupSlots(isProduct ? [] : offer.slots);
        return {
            Title: offer.title,
            Type: isProduct ? 'Product' : 'Service',
            'Photos and videos': { pictures: offer.media },
            Description: offer.description,
            Price: money(offer.price),
            'Old price': money(offer.oldPrice),
            'Delivery fee': isProduct && money(offer.deliveryFee),
            'Ways to pay': offer.paymentMethods.map((method) => PAYMENT_LABELS[method].label).join(', '),
            Deposit: offer.paymentMethods.includes('partial') && `${offer.partialPercent}%`,
            Category: nameOf(offer.categoryId),
            City: find(offer.cityId)?.label,
            'Last day': showDate(offer.lastDay),
            Slots: slots
                .map(({ times, days, capacity }) => `${times} · ${days} · ${countOf(capacity, 'place')}`)
                .join('\n'),
        };
    }

    return { ofProfile, ofOffer };
}
