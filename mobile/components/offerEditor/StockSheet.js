import { useForm } from 'react-hook-form';
import { formValuesOf, submitting } from '../../hooks/forms';
import { useSetStock } from '../../hooks/vendor';
import { NUMBER_READERS } from '../../utils/offerForm';
import { TextField } from '../forms';
import { Button, Sheet } from '../ui';

export const StockField = ({ type, ...field }) => (
    <TextField
        name="stock"
        label="Stock"
        hint={type === 'service' ? 'Places left, over all dates.' : 'Items left to sell.'}
        placeholder="No limit"
        kind="count"
        read={NUMBER_READERS.stock}
        {...field}
    />
);

export function StockSheet({ offer, onClose }) {
    const form = useForm({ defaultValues: formValuesOf(offer, { stock: '' }) });
    const { isDirty } = form.formState;
    const setStock = useSetStock(offer.id);
    // Sending an unchanged number back would undo any sale since the list was loaded.
    const save = submitting(form, ({ stock }) =>
        isDirty ? setStock.run(NUMBER_READERS.stock(stock).value).then(onClose) : onClose(),
    );
    return (
        <Sheet title="Change stock" subtitle={offer.title} onClose={onClose}>
            <StockField
                form={form}
                type={offer.type}
                note="Applies at once"
                selectTextOnFocus
                onSubmitEditing={save}
            />
            <Button title="Save stock" busy={setStock.busy} onPress={save} />
        </Sheet>
    );
}
