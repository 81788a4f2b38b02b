import { useState } from 'react';
import { TextInput } from 'react-native';
import { colors } from '../../constants/theme';
import { Field, useField } from './Field';
import { styles } from './styles/TextField.styles';

const AS_TYPED = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
    name: { autoCapitalize: 'words', autoComplete: 'name' },
    email: { inputMode: 'email', autoComplete: 'email', ...AS_TYPED },
    phone: { inputMode: 'tel', autoComplete: 'tel' },
    address: { autoComplete: 'street-address' },
    code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
    link: { inputMode: 'url', ...AS_TYPED },
    amount: { inputMode: 'decimal' },
    count: { inputMode: 'numeric' },
    signed: { keyboardType: 'numbers-and-punctuation' },
    exact: AS_TYPED,
};

/** `kind` chooses the keypad. */
export function TextField({ form, name, read, label, note, hint, fill, kind, multiline, ...props }) {
    const { value, onChange, attach, error } = useField({ form, name, read });
    const [focused, setFocused] = useState(false);
    return (
        <Field {...{ label, note, hint, error, fill }}>
            <TextInput
                ref={attach}
                aria-label={label}
                value={value}
                onChangeText={onChange}
                onFocus={() => setFocused(true)}
                onBlur={() => setFocused(false)}
                multiline={multiline}
                // iOS brings a multiline input clear of the keyboard only if it does not scroll itself.
                scrollEnabled={!multiline}
                placeholderTextColor={colors.secondary}
                style={[
                    styles.box,
                    styles.text,
                    multiline && styles.multiline,
                    kind === 'code' && styles.code,
                    focused && styles.focused,
                    error && styles.invalid,
                ]}
                {...KEYBOARDS[kind]}
                {...props}
            />
        </Field>
    );
}
