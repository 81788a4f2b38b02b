import { useController } from 'react-hook-form';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Caption, Icon, Row, Stack, Text } from '../ui';

/** Binds a form's value. `read` is one of the shared readers, and `missing` the message for no choice. */
export function useField({ form, name, read, missing }) {
    const validate = (value) => (missing && !value ? missing : (read?.(value).error ?? true));
    const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
    const error = fieldState.error?.message;

    function onChange(value) {
        if (error) form.clearErrors(name);
        field.onChange(value);
    }
    return { value: field.value, onChange, attach: field.ref, error };
}

function FieldError({ message }) {
    useAnnouncement(message);
    return (
        <Row top gap={5} role="alert">
            <Icon name="alert-circle" size={16} color="danger" />
            <Caption color="danger">{message}</Caption>
        </Row>
    );
}

/** A label over a control, with its error or a hint beneath. */
export const Field = ({ label, note, hint, error, fill, children }) => (
    <Stack gap={6} fill={fill}>
        {label && (
            <Row spread>
                <Text variant="strong">{label}</Text>
                {Boolean(note) && <Caption>{note}</Caption>}
            </Row>
        )}
        {children}
        {error ? <FieldError message={error} /> : Boolean(hint) && <Caption>{hint}</Caption>}
    </Stack>
);
