import { LIMITS } from '@townpick/rules';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { submitting } from '../../hooks/forms';
import { askToDiscard } from '../../stores/overlays';
import { text } from '../../utils/readers';
import { Button, Row, Sheet, Text } from '../ui';
import { TextField } from './TextField';

/** Asks for the reason behind a decision, and makes it with `onSubmit(reason)`. */
export function ReasonSheet({
    message,
    readBy,
    action,
    disabled,
    onSubmit,
    onDone,
    onClose,
    children,
    ...sheet
}) {
    const form = useForm({ defaultValues: { reason: '' } });
    const { isDirty, isSubmitting } = form.formState;
    const submit = submitting(form, ({ reason }) =>
        onSubmit(reason)
            .then(onClose)
            .then(() => onDone?.()),
    );
    const goBack = async () => (!isDirty || (await askToDiscard())) && onClose();
    return (
        <Sheet {...sheet} unsaved={isDirty} onClose={onClose}>
            {message && <Text color="secondary">{message}</Text>}
            {children}
            <TextField
                form={form}
                name="reason"
                label="Reason"
                note={`Required · shown to ${readBy}`}
                read={text(LIMITS.reason, 'Give a reason.')}
                multiline
            />
            <Row gap={12} wrap>
                <Button title="Go back" variant="outline" fill onPress={goBack} />
                <Button
                    title={action}
                    variant="danger"
                    disabled={disabled}
                    fill
                    busy={isSubmitting}
                    onPress={submit}
                />
            </Row>
        </Sheet>
    );
}

/** A button that opens a ReasonSheet with the props in `sheet`. */
export function ReasonButton({ sheet, variant = 'softDanger', ...button }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button variant={variant} {...button} onPress={() => setOpen(true)} />
            {open && <ReasonSheet {...sheet} onClose={() => setOpen(false)} />}
        </>
    );
}
