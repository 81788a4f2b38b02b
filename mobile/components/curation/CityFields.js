import { CURRENCIES, LIMITS } from '@townpick/rules';
import { useWatch } from 'react-hook-form';
import { useTimeZones } from '../../hooks/curation';
import { degrees, text } from '../../utils/readers';
import { LocateButton, SelectField, TextField } from '../forms';
import { Row } from '../ui';

const CURRENCY_OPTIONS = CURRENCIES.map(({ code, name }) => ({ value: code, label: `${code} · ${name}` }));

export function CityFields({ form, entry, entries }) {
    const [parentId, timeZone] = useWatch({ control: form.control, name: ['parentId', 'timeZone'] });
    const knownZones = useTimeZones();
    const zones = [...new Set([timeZone, ...(knownZones.data?.items ?? [])])]
        .filter(Boolean)
        .map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
    const parents = entries.filter((city) => !city.parentId && city.id !== entry?.id);
    const fill = (values) =>
        Object.entries(values).forEach(([name, value]) =>
            form.setValue(name, value, { shouldDirty: true, shouldValidate: true }),
        );

    function inheritFrom(cityId) {
        const parent = parents.find(({ id }) => id === cityId);
        fill(
            parent
                ? { name: parent.name, timeZone: parent.timeZone, currency: parent.currency }
                : { area: '' },
        );
    }

    return (
        <>
            <SelectField
                form={form}
                name="parentId"
                label="What it is"
                options={[
                    { value: null, label: 'A whole city' },
                    ...parents.map(({ id, name }) => ({ value: id, label: `An area of ${name}` })),
                ]}
                onChosen={inheritFrom}
            />
            {parentId ? (
                <TextField
                    form={form}
                    name="area"
                    label="Name of the area"
                    read={text(LIMITS.name, 'Enter the name of the area.')}
                />
            ) : (
                <>
                    <TextField
                        form={form}
                        name="name"
                        label="Name"
                        read={text(LIMITS.name, 'Enter the name of the city.')}
                    />
                    <SelectField
                        form={form}
                        name="timeZone"
                        label="Time zone"
                        missing="Choose a time zone."
                        options={zones}
                        query={knownZones}
                    />
                    <SelectField
                        form={form}
                        name="currency"
                        label="Currency"
                        hint="Once it is in use, a city keeps its zone and currency."
                        missing="Choose a currency."
                        options={CURRENCY_OPTIONS}
                    />
                </>
            )}
            <Row top gap={12}>
                <TextField
                    form={form}
                    name="lat"
                    label="Latitude"
                    kind="signed"
                    placeholder="38.72"
                    read={degrees(90)}
                    fill
                />
                <TextField
                    form={form}
                    name="lng"
                    label="Longitude"
                    kind="signed"
                    placeholder="-9.14"
                    read={degrees(180)}
                    fill
                />
            </Row>
            <LocateButton onFound={({ lat, lng }) => fill({ lat: lat.toFixed(4), lng: lng.toFixed(4) })} />
        </>
    );
}
