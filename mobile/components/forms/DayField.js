import { useState } from 'react';
import { localDay, showDate, showFullDay } from '../../utils/dates';
import { toggled } from '../../utils/lists';
import { Button, Chip, Row, Sheet } from '../ui';
import { Field, useField } from './Field';
import { MonthCalendar } from './MonthCalendar';
import { PickerField } from './PickerField';

function DaysAhead({ showing, ...calendar }) {
    const today = localDay();
    return (
        <MonthCalendar
            showing={showing > today ? showing : today}
            earliest={today}
            isOpen={(day) => day >= today}
            {...calendar}
        />
    );
}

/** A day from today on. `none` names the choice of no day, where that is allowed. */
export const DayField = ({ none, ...field }) => (
    <PickerField
        {...field}
        icon="calendar-outline"
        placeholder={none}
        show={(day) => day && showFullDay(day)}
    >
        {({ title, value, onChoose, onClose }) => (
            <Sheet title={title} onClose={onClose}>
                <DaysAhead showing={value} chosen={[value]} onChoose={onChoose} />
                {none && <Button title={none} variant="outline" onPress={() => onChoose(null)} />}
            </Sheet>
        )}
    </PickerField>
);

export function DaysField({ form, name, ...field }) {
    const { value: days, onChange, error } = useField({ form, name });
    const [open, setOpen] = useState(false);
    const toggle = (day) => onChange(toggled(days, day).sort());
    return (
        <Field {...field} error={error}>
            <Row wrap>
                {days.map((day) => (
                    <Chip
                        key={day}
                        tinted
                        title={showDate(day)}
                        label={`Remove ${showDate(day)}`}
                        iconAfter="close"
                        onPress={() => toggle(day)}
                    />
                ))}
                <Chip icon="calendar-outline" title="Choose dates" onPress={() => setOpen(true)} />
            </Row>
            {open && (
                <Sheet title={field.label} subtitle="Tap each day" onClose={() => setOpen(false)}>
                    <DaysAhead chosen={days} onChoose={toggle} />
                    <Button title="Done" onPress={() => setOpen(false)} />
                </Sheet>
            )}
        </Field>
    );
}
