import { LIMITS } from '@townpick/rules';
import { useForm, useWatch } from 'react-hook-form';
import { BLANK_DELIVERY, DeliveryFields, DraftScreen } from '../../components/bookings';
import { CountField } from '../../components/forms';
import { Chip, FormSkeleton, LoadedScreen, Notice, Row, Section } from '../../components/ui';
import { useAddresses } from '../../hooks/account';
import { useOffer } from '../../hooks/catalog';
import { formValuesOf } from '../../hooks/forms';
import { useCities } from '../../hooks/places';
import { typedInDraft } from '../../stores/drafts';
import { useUser } from '../../stores/session';

function SavedAddresses({ form }) {
    const addresses = useAddresses().data?.items ?? [];
    const fillFrom = (saved) =>
        Object.keys(BLANK_DELIVERY).forEach((name) =>
            form.setValue(name, saved[name], { shouldValidate: true }),
        );
    if (addresses.length === 0) return null;
    return (
        <Section title="Saved addresses">
            <Row wrap>
                {addresses.map((saved) => (
                    <Chip
                        key={saved.id}
                        icon="location-outline"
                        title={saved.label || saved.address}
                        onPress={() => fillFrom(saved)}
                    />
                ))}
            </Row>
        </Section>
    );
}

function ElsewhereNotice({ form, offer }) {
    const { find } = useCities();
    const cityId = useWatch({ control: form.control, name: 'cityId' });
    const wholeCityOf = (id) => find(id)?.parentId ?? id;
    if (wholeCityOf(cityId) === wholeCityOf(offer.cityId)) return null;
    return (
        <Notice
            tone="pending"
            message={`${offer.vendor.name} is based in ${offer.cityName}, and may decline a delivery elsewhere.`}
        />
    );
}

function OrderForm({ offer }) {
    const user = useUser();
    const known = { recipient: user?.fullName, phone: user?.phone, cityId: offer.cityId };
    const form = useForm({
        defaultValues: typedInDraft(offer.id) ?? { quantity: '1', ...formValuesOf(known, BLANK_DELIVERY) },
    });

    return (
        <DraftScreen title="Your order" offer={offer} form={form} counted="quantity">
            <CountField
                form={form}
                name="quantity"
                label="Quantity"
                hint={offer.stock === null ? 'How many would you like?' : `${offer.stock} in stock`}
                max={Math.min(LIMITS.count, offer.stock || Infinity)}
            />
            <SavedAddresses form={form} />
            <DeliveryFields form={form} />
            <ElsewhereNotice form={form} offer={offer} />
        </DraftScreen>
    );
}

export function OrderFormScreen({ route }) {
    const user = useUser();
    return (
        <LoadedScreen title="Your order" query={useOffer(route.params.id)} skeleton={<FormSkeleton />}>
            {(offer) => <OrderForm key={user?.id} offer={offer} />}
        </LoadedScreen>
    );
}
