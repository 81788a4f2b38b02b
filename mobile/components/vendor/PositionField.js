import { useWatch } from 'react-hook-form';
import { showPosition } from '../../utils/position';
import { Field, LocateButton } from '../forms';
import { VendorMap } from '../storefront';
import { TextButton } from '../ui';

export function PositionField({ form }) {
    const [lat, lng] = useWatch({ control: form.control, name: ['lat', 'lng'] });
    const setPosition = (position) =>
        Object.entries(position).forEach(([name, value]) =>
            form.setValue(name, value, { shouldDirty: true }),
        );
    return (
        <Field label="Position on the map" note="Optional">
            {lat !== null && lng !== null && (
                <VendorMap
                    key={`${lat} ${lng}`}
                    vendor={{ lat, lng, address: 'Position set', cityName: showPosition({ lat, lng }) }}
                />
            )}
            <LocateButton onFound={setPosition} />
            {lat !== null && (
                <TextButton
                    title="Remove the position"
                    color="secondary"
                    onPress={() => setPosition({ lat: null, lng: null })}
                />
            )}
        </Field>
    );
}
