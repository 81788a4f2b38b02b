import { useState } from 'react';
import { Keyboard } from 'react-native';
import { Icon, Row, Text, Touch } from '../ui';
import { Field, useField } from './Field';
import { styles } from './styles/TextField.styles';

/** A field whose value is chosen in a sheet: `children({ title, value, onChoose, onClose })`. */
export function PickerField({
    form,
    name,
    missing,
    show,
    placeholder = 'Choose',
    icon = 'chevron-down',
    onChosen,
    children,
    ...field
}) {
    const { value, onChange, error } = useField({ form, name, missing });
    const [open, setOpen] = useState(false);
    const shown = show(value);
    const onClose = () => setOpen(false);

    function openSheet() {
        Keyboard.dismiss();
        setOpen(true);
    }

    function onChoose(chosen) {
        onChange(chosen);
        onChosen?.(chosen);
        onClose();
    }

    return (
        <Field {...field} error={error}>
            <Touch
                label={`${field.label}: ${shown || placeholder}`}
                onPress={openSheet}
                style={[styles.box, error && styles.invalid]}
            >
                <Row>
                    <Text color={shown ? 'ink' : 'secondary'} fill>
                        {shown || placeholder}
                    </Text>
                    <Icon name={icon} color="secondary" />
                </Row>
            </Touch>
            {open && children({ title: field.label, value, onChoose, onClose })}
        </Field>
    );
}
