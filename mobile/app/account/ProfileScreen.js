import { LIMITS, readPhone } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { CityField, TextField } from '../../components/forms';
import { Button, Screen } from '../../components/ui';
import { useSaveProfile } from '../../hooks/account';
import { changedValues, formValuesOf, submitting, useLeaveGuard } from '../../hooks/forms';
import { useUser } from '../../stores/session';
import { optional, text } from '../../utils/readers';

export function ProfileScreen() {
    const user = useUser();
    const form = useForm({
        defaultValues: formValuesOf(user, { fullName: '', phone: '', defaultCityId: null }),
    });
    const leave = useLeaveGuard(form);
    const save = useSaveProfile();
    const submit = submitting(form, () => save.run(changedValues(form)).then(() => leave()));

    return (
        <Screen
            title="Profile"
            subtitle={user?.email}
            footer={<Button title="Save" busy={save.busy} onPress={submit} />}
        >
            <TextField
                form={form}
                name="fullName"
                label="Full name"
                kind="name"
                read={text(LIMITS.name, 'Enter your name.')}
            />
            <TextField
                form={form}
                name="phone"
                label="Phone"
                note="Optional"
                hint="Vendors you book with can call you on it."
                kind="phone"
                read={optional(readPhone)}
            />
            <CityField
                form={form}
                name="defaultCityId"
                label="Default city"
                hint="Shown until you choose a location on a phone."
                none="All locations"
            />
        </Screen>
    );
}
