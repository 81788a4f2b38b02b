import { useState } from 'react';
import { twoDigits } from '../../utils/dates';
import { Button, Chip, Row, Section, Sheet } from '../ui';
import { PickerField } from './PickerField';
import { styles } from './styles/TimeField.styles';

const HOURS = Array.from({ length: 24 }, (_, hour) => twoDigits(hour));
const MINUTES = Array.from({ length: 12 }, (_, step) => twoDigits(step * 5));

const Dial = ({ title, numbers, value, onChange }) => (
    <Section title={title}>
        <Row wrap gap={6} role="radiogroup" aria-label={title}>
            {numbers.map((number) => (
                <Chip
                    key={number}
                    role="radio"
                    title={number}
                    selected={number === value}
                    onPress={() => onChange(number)}
                    style={styles.number}
                />
            ))}
        </Row>
    </Section>
);

function TimeSheet({ title, value, onChoose, onClose }) {
    const [[hour, minute], setTime] = useState(value.split(':'));
    return (
        <Sheet title={title} onClose={onClose}>
            <Dial
                title="Hour"
                numbers={HOURS}
                value={hour}
                onChange={(chosen) => setTime([chosen, minute])}
            />
            <Dial
                title="Minute"
                numbers={MINUTES}
                value={minute}
                onChange={(chosen) => setTime([hour, chosen])}
            />
            <Button title={`Set ${hour}:${minute}`} onPress={() => onChoose(`${hour}:${minute}`)} />
        </Sheet>
    );
}

export const TimeField = (field) => (
    <PickerField {...field} icon="time-outline" show={(time) => time}>
        {(picker) => <TimeSheet {...picker} />}
    </PickerField>
);
