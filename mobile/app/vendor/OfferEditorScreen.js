import { LIMITS } from '@townpick/rules';
import { useWatch } from 'react-hook-form';
import {
    CategoryField,
    ChipsField,
    DayField,
    DaysField,
    GalleryField,
    SelectField,
    TextField,
} from '../../components/forms';
import { PriceFields, SlotsField, StockField } from '../../components/offerEditor';
import { OfferPreview } from '../../components/offers';
import { FormSkeleton, LoadedScreen, Notice, Screen, Section, TextButton } from '../../components/ui';
import { EditorActions, ReviewNotice } from '../../components/vendor';
import { useOfferEditor } from '../../hooks/editors';
import { changedValues } from '../../hooks/forms';
import { useArchiveOffer, useOfferToEdit } from '../../hooks/vendor';
import { askFirst } from '../../stores/overlays';
import { needsReview, NUMBER_READERS, offerAsTyped } from '../../utils/offerForm';
import { text } from '../../utils/readers';

const TYPES = [
    { value: 'service', label: 'Service', icon: 'calendar-outline' },
    { value: 'product', label: 'Product', icon: 'cube-outline' },
];

function ArchiveButton({ editor: { saved, leave } }) {
    const archive = useArchiveOffer();
    async function askAndArchive() {
        const question = {
            title: 'Archive this offer?',
            message: 'It leaves the app at once, and its bookings stand. It can return through review.',
            yes: 'Archive',
        };
        if (await askFirst(question)) archive.start(saved.id, () => leave());
    }
    return <TextButton title="Archive offer" icon="archive-outline" color="danger" onPress={askAndArchive} />;
}

function OfferEditor({ offer, vendor, cities }) {
    const editor = useOfferEditor(
        offer ?? { categoryId: vendor.categoryId, cityId: vendor.cityId, review: { status: 'unsent' } },
    );
    const { form, saved } = editor;
    const values = useWatch({ control: form.control });
    const city = cities.find(({ id }) => id === values.cityId);
    const typed = offerAsTyped(values, city.currency);

    const live = saved.status === 'published';
    const [waits, atOnce] = live
        ? ['Waits for review', 'Applies at once']
        : ['Checked before it goes live', 'Yours to change at any time'];
    const hasUnsent =
        ['unsent', 'declined'].includes(saved.review.status) || needsReview(changedValues(form), saved);

    return (
        <Screen
            title={saved.id ? 'Edit offer' : 'New offer'}
            subtitle={saved.title}
            footer={<EditorActions editor={editor} canSend={hasUnsent && vendor.state === 'verified'} />}
        >
            {vendor.state !== 'verified' && (
                <Notice message="You can save offers now, and send them for review once your business is verified and active." />
            )}
            {saved.state === 'taken_down' && (
                <Notice
                    tone="danger"
                    title="Taken down"
                    message={`${saved.takedownReason}\nCorrect it and send it again.`}
                />
            )}
            <ReviewNotice review={saved.review} live={live} />

            <Section eyebrow={waits} title="What you offer" />
            {!saved.publishedAt && (
                <ChipsField
                    form={form}
                    name="type"
                    label="Type"
                    hint="A service is booked for a time, and a product is delivered."
                    options={TYPES}
                />
            )}
            <TextField form={form} name="title" label="Title" read={text(LIMITS.title)} />
            <TextField
                form={form}
                name="description"
                label="Description"
                hint="Say what is included, and any conditions."
                read={text(LIMITS.description)}
                multiline
            />
            <CategoryField form={form} />
            <SelectField
                form={form}
                name="cityId"
                label="City"
                options={cities.map(({ id, label }) => ({ value: id, label }))}
            />
            <GalleryField form={form} name="media" label="Photos and videos" />

            <Section eyebrow={waits} title="Price and payment" />
            <PriceFields form={form} offer={typed} />

            <Section eyebrow={atOnce} title="Availability" />
            <DayField
                form={form}
                name="lastDay"
                label="Last day"
                hint={live && 'An earlier day applies at once. A later one waits for review.'}
            />
            <StockField form={form} type={values.type} note="Optional" />
            {values.type === 'service' && (
                <>
                    <TextField
                        form={form}
                        name="maxPeople"
                        label="Most people in one booking"
                        placeholder="No limit"
                        kind="count"
                        read={NUMBER_READERS.maxPeople}
                    />
                    <SlotsField form={form} cityName={city.name} />
                    <DayField form={form} name="firstDay" label="First day" none="As soon as it is live" />
                    <DaysField form={form} name="closedDates" label="Closed dates" note="Optional" />
                </>
            )}

            <OfferPreview version={typed} />
            {saved.id && saved.status !== 'archived' && <ArchiveButton editor={editor} />}
        </Screen>
    );
}

export const OfferEditorScreen = ({ route }) => (
    <LoadedScreen title="Offer" query={useOfferToEdit(route.params?.id)} fresh skeleton={<FormSkeleton />}>
        {(data) => <OfferEditor {...data} />}
    </LoadedScreen>
);
