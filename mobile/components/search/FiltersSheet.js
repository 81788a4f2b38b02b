import { readPriceBound } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { PAYMENT_OPTIONS } from '../../constants/labels';
import { formValuesOf, submitting } from '../../hooks/forms';
import { NO_FILTERS, setFilters, useFilters } from '../../stores/search';
import { CheckField, ChipsField, TextField } from '../forms';
import { Button, Row, RowGroup, Sheet } from '../ui';

const TYPES = [
    { value: null, label: 'All' },
    { value: 'service', label: 'Services' },
    { value: 'product', label: 'Products' },
];
const BLANK = { ...NO_FILTERS, minPrice: '', maxPrice: '' };

export function FiltersSheet({ currency, onClose }) {
    const form = useForm({ defaultValues: formValuesOf(useFilters(), BLANK) });

    function readMaximum(typed) {
        const maximum = readPriceBound(typed);
        const isBelowMinimum =
            maximum.value && Number(maximum.value) < Number(readPriceBound(form.getValues('minPrice')).value);
        return isBelowMinimum ? { error: 'This is below the minimum.' } : maximum;
    }

    const apply = submitting(form, ({ minPrice, maxPrice, ...filters }) => {
        setFilters({
            ...filters,
            minPrice: readPriceBound(minPrice).value,
            maxPrice: readPriceBound(maxPrice).value,
        });
        onClose();
    });

    return (
        <Sheet title="Filters" onClose={onClose}>
            <ChipsField form={form} name="type" label="Type" options={TYPES} />
            <Row top gap={12}>
                <TextField
                    form={form}
                    name="minPrice"
                    label="Min price"
                    kind="amount"
                    note={currency}
                    placeholder="Any"
                    read={readPriceBound}
                    fill
                />
                <TextField
                    form={form}
                    name="maxPrice"
                    label="Max price"
                    kind="amount"
                    note={currency}
                    placeholder="Any"
                    read={readMaximum}
                    fill
                />
            </Row>
            <ChipsField form={form} name="payment" label="Ways to pay" options={PAYMENT_OPTIONS} />
            <RowGroup>
                <CheckField
                    form={form}
                    name="topRated"
                    title="Top rated"
                    detail="An average of 4 stars or more"
                />
                <CheckField
                    form={form}
                    name="hideExpired"
                    title="Hide expired"
                    detail="Leave out offers that have ended"
                />
            </RowGroup>
            <Row gap={12}>
                <Button title="Reset" variant="outline" fill onPress={() => form.reset(BLANK)} />
                <Button title="Show offers" fill onPress={apply} />
            </Row>
        </Sheet>
    );
}
