import { toggled } from '../../utils/lists';
import { CheckRow, Chip, ChoiceChips, Row } from '../ui';
import { Field, useField } from './Field';

/** One of `options`, or any number of them where the form holds a list. */
export function ChipsField({ form, name, read, options, ...field }) {
    const { value, onChange, error } = useField({ form, name, read });
    const many = Array.isArray(value);
    return (
        <Field {...field} error={error}>
            <Row wrap role={many ? 'group' : 'radiogroup'} aria-label={field.label}>
                {many ? (
                    options.map((option) => (
                        <Chip
                            key={option.value}
                            role="checkbox"
                            title={option.label}
                            icon={option.icon}
                            selected={value.includes(option.value)}
                            onPress={() => onChange(toggled(value, option.value))}
                        />
                    ))
                ) : (
                    <ChoiceChips {...{ options, value, onChange }} />
                )}
            </Row>
        </Field>
    );
}

export function CheckField({ form, name, ...row }) {
    const { value, onChange } = useField({ form, name });
    return <CheckRow checked={value} onChange={onChange} {...row} />;
}
