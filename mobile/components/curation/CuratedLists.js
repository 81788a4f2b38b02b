import { LIMITS } from '@townpick/rules';
import { showDate } from '../../utils/dates';
import { degrees, text } from '../../utils/readers';
import { CheckField, CityField, DayField, PictureField, TextField } from '../forms';
import { Card } from '../ui';
import { CityFields } from './CityFields';
import { IconField } from './IconField';
import { OfferField } from './OfferField';

const PickFields = ({ form }) => (
    <>
        <OfferField form={form} name="offer" label="Offer" missing="Choose an offer." />
        <TextField
            form={form}
            name="note"
            label="Why we picked it"
            hint="One line, shown on the offer."
            read={text(LIMITS.pickNote, 'Say why we picked it.')}
            multiline
        />
        <DayField form={form} name="lastDay" label="Last day" none="No end date" />
    </>
);

const BannerFields = ({ form }) => (
    <>
        <PictureField form={form} name="imageUrl" label="Picture" missing="Add a picture." wide />
        <TextField
            form={form}
            name="headline"
            label="Headline"
            read={text(LIMITS.title, 'Enter a headline.')}
        />
        <OfferField form={form} name="offer" label="Offer" none="No offer" />
        <CityField form={form} label="Shown in" none="Everywhere" />
        <Card flush>
            <CheckField
                form={form}
                name="active"
                title="Active"
                detail="Untick to hide it without deleting it"
            />
        </Card>
    </>
);

const CategoryFields = ({ form }) => (
    <>
        <TextField form={form} name="name" label="Name" read={text(LIMITS.name, 'Enter a name.')} />
        <IconField form={form} name="icon" />
    </>
);

const withOfferId = ({ offer, ...values }) => ({ ...values, offerId: offer && offer.id });

const withDegrees = ({ lat, lng, ...values }) => ({
    ...values,
    lat: lat && degrees(90)(lat).value,
    lng: lng && degrees(180)(lng).value,
});

/**
 * The lists that admins edit, which share one list screen and one editor. `describe` gives an
 * entry's row, `blank` the editor's empty form, and `toFields` what its values become for the API.
 */
export const CURATED_LISTS = {
    picks: {
        title: 'Our picks',
        noun: 'pick',
        icon: 'ribbon-outline',
        purpose: 'First on Home',
        sortable: true,
        describe: ({ offer, note, lastDay }) => ({
            imageUrl: offer.imageUrl,
            title: offer.title,
            detail: lastDay ? `${note}\nUntil ${showDate(lastDay)}` : note,
        }),
        blank: { offer: null, note: '', lastDay: null },
        Fields: PickFields,
        toFields: withOfferId,
    },
    banners: {
        title: 'Banners',
        noun: 'banner',
        icon: 'images-outline',
        purpose: 'At the top of Home',
        sortable: true,
        describe: ({ imageUrl, headline, offer }) => ({
            imageUrl,
            title: headline,
            detail: offer ? `Opens ${offer.title}` : 'No offer',
        }),
        blank: { imageUrl: null, headline: '', offer: null, cityId: null, active: true },
        Fields: BannerFields,
        toFields: withOfferId,
    },
    categories: {
        title: 'Categories',
        noun: 'category',
        icon: 'grid-outline',
        purpose: 'Groups of offers',
        sortable: true,
        describe: ({ icon, name }) => ({ icon, title: name }),
        blank: { name: '', icon: null },
        Fields: CategoryFields,
        toFields: (values) => values,
    },
    cities: {
        title: 'Cities',
        noun: 'city',
        icon: 'business-outline',
        purpose: 'Where we are open',
        describe: ({ parentId, label, currency, timeZone }) => ({
            icon: parentId ? 'map' : 'business',
            title: label,
            detail: `${currency} · ${timeZone}`,
        }),
        blank: { parentId: null, name: '', area: '', timeZone: null, currency: null, lat: '', lng: '' },
        Fields: CityFields,
        toFields: withDegrees,
    },
};
