import { LIMITS, readPhone } from '@townpick/rules';
import { text } from '../../utils/readers';
import { CityField, TextField } from '../forms';

export const BLANK_DELIVERY = { recipient: '', phone: '', address: '', cityId: null };

export const DeliveryFields = ({ form }) => (
    <>
        <TextField
            form={form}
            name="recipient"
            label="Recipient"
            kind="name"
            read={text(LIMITS.name, 'Enter who the order is for.')}
        />
        <TextField form={form} name="phone" label="Phone" kind="phone" read={readPhone} />
        <TextField
            form={form}
            name="address"
            label="Delivery address"
            kind="address"
            read={text(LIMITS.address, 'Enter the delivery address.')}
        />
        <CityField form={form} />
    </>
);
