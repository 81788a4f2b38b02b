import { countOf, LIMITS, slotsProblem, WEEKDAYS } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { submitting } from '../../hooks/forms';
import { wholeNumber } from '../../utils/readers';
import { groupSlots, MONDAY_FIRST } from '../../utils/slots';
import { ChipsField, Field, TextField, TimeField, useField } from '../forms';
import { Button, Card, IconButton, ListRow, Row, RowGroup } from '../ui';

const DAYS = MONDAY_FIRST.map((value) => ({ value, label: WEEKDAYS[value].slice(0, 3) }));
const readCapacity = wholeNumber(1, LIMITS.stock);

function SlotComposer({ form, slots, onChange }) {
    const add = submitting(form, ({ weekdays, start, end, capacity }) => {
        const all = [
            ...slots,
            ...weekdays.map((weekday) => ({ weekday, start, end, capacity: readCapacity(capacity).value })),
        ];
        const message = slotsProblem(all);
        if (message) return form.setError('start', { message });
        form.setValue('weekdays', []);
        onChange(all);
    });

    return (
        <Card>
            <ChipsField
                form={form}
                name="weekdays"
                label="Days"
                options={DAYS}
                read={(days) => (days.length > 0 ? {} : { error: 'Choose at least one day.' })}
            />
            <Row top gap={12}>
                <TimeField form={form} name="start" label="Starts" fill />
                <TimeField form={form} name="end" label="Ends" fill />
            </Row>
            <TextField
                form={form}
                name="capacity"
                label="Places in the slot"
                kind="count"
                read={readCapacity}
            />
            <Button title="Add slot" icon="add" variant="soft" compact onPress={add} />
        </Card>
    );
}

/** The week's slots, with one row for all the days that share a time. */
export function SlotsField({ form, cityName }) {
    const composer = useForm({ defaultValues: { weekdays: [], start: '10:00', end: '11:00', capacity: '' } });
    const nothingHalfAdded = () =>
        composer.getValues('weekdays').length > 0
            ? { error: 'Tap Add slot to keep this slot, or untick its days.' }
            : {};
    const { value: slots, onChange, error } = useField({ form, name: 'slots', read: nothingHalfAdded });
    return (
        <Field label="Weekly slots" note={cityName && `${cityName} time`} error={error}>
            {slots.length > 0 && (
                <RowGroup>
                    {groupSlots(slots).map(({ key, times, days, capacity, members }) => (
                        <ListRow
                            key={key}
                            icon="time-outline"
                            title={times}
                            detail={`${days} · ${countOf(capacity, 'place')}`}
                            end={
                                <IconButton
                                    icon="trash-outline"
                                    label={`Remove ${times} on ${days}`}
                                    onPress={() => onChange(slots.filter((slot) => !members.includes(slot)))}
                                />
                            }
                        />
                    ))}
                </RowGroup>
            )}
            <SlotComposer form={composer} slots={slots} onChange={onChange} />
        </Field>
    );
}
