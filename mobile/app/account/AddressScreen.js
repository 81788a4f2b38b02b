import { LIMITS } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { BLANK_DELIVERY, DeliveryFields } from '../../components/bookings';
import { TextField } from '../../components/forms';
import { Button, FormSkeleton, LoadedScreen, Screen, TextButton } from '../../components/ui';
import { useAddresses, useRemoveAddress, useSaveAddress } from '../../hooks/account';
import { formValuesOf, submitting, useLeaveGuard } from '../../hooks/forms';
import { askFirst } from '../../stores/overlays';
import { useUser } from '../../stores/session';
import { text } from '../../utils/readers';

function AddressForm({ saved }) {
    const user = useUser();
    const known = saved ?? { recipient: user?.fullName, phone: user?.phone, cityId: user?.defaultCityId };
    const form = useForm({ defaultValues: formValuesOf(known, { label: '', ...BLANK_DELIVERY }) });
    const leave = useLeaveGuard(form);
    const save = useSaveAddress(saved?.id);
    const remove = useRemoveAddress();
    const submit = submitting(form, (values) => save.run(values).then(() => leave()));

    async function askAndRemove() {
        const question = {
            title: 'Remove this address?',
            message: 'Orders that you have placed keep it.',
            yes: 'Remove',
        };
        if (await askFirst(question)) remove.start(saved.id, () => leave());
    }

    return (
        <Screen
            title={saved ? 'Edit address' : 'New address'}
            footer={<Button title="Save" busy={save.busy} onPress={submit} />}
        >
            <TextField
                form={form}
                name="label"
                label="Name for it"
                note="Optional"
                placeholder="Home, Work…"
                read={text(LIMITS.name)}
            />
            <DeliveryFields form={form} />
            {saved && (
                <TextButton
                    title="Remove address"
                    icon="trash-outline"
                    color="danger"
                    onPress={askAndRemove}
                />
            )}
        </Screen>
    );
}

export const AddressScreen = ({ route }) => (
    <LoadedScreen title="Address" query={useAddresses()} skeleton={<FormSkeleton />}>
        {({ items }) => <AddressForm saved={items.find(({ id }) => id === route.params?.id)} />}
    </LoadedScreen>
);
