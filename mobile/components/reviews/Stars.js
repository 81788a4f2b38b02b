import { countOf } from '@townpick/rules';
import { Field, useField } from '../forms';
import { Icon, Row, Touch } from '../ui';

const SCALE = [1, 2, 3, 4, 5];

const Star = ({ lit, size }) => (
    <Icon name={lit ? 'star' : 'star-outline'} size={size} color={lit ? 'star' : 'outline'} />
);

export const Stars = ({ count }) => (
    <Row gap={1} accessible role="img" aria-label={countOf(count, 'star')}>
        {SCALE.map((step) => (
            <Star key={step} lit={step <= count} size={14} />
        ))}
    </Row>
);

export function StarsField({ form, name }) {
    const { value, onChange, error } = useField({ form, name, missing: 'Choose from 1 to 5 stars.' });
    return (
        <Field error={error}>
            <Row center role="radiogroup" aria-label="Your rating">
                {SCALE.map((step) => (
                    <Touch
                        key={step}
                        role="radio"
                        label={countOf(step, 'star')}
                        aria-checked={step === value}
                        onPress={() => onChange(step)}
                    >
                        <Star lit={step <= value} size={40} />
                    </Touch>
                ))}
            </Row>
        </Field>
    );
}
