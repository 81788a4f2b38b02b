import { readWholeNumber } from '@townpick/rules';
import { TextInput } from 'react-native';
import { Card, IconButton, ListRow, Row } from '../ui';
import { Field, useField } from './Field';
import { styles } from './styles/CountField.styles';

/** A number from 1 to `max`, stepped or typed. The form holds it as typed. */
export function CountField({ form, name, label, hint, max }) {
    const read = (typed) => readWholeNumber(typed, { min: 1, max });
    const { value, onChange, attach, error } = useField({ form, name, read });
    const count = Number.parseInt(value, 10) || 0;
    const step = (by) => onChange(String(Math.max(1, Math.min(max, count + by))));
    return (
        <Field error={error}>
            <Card flush>
                <ListRow
                    title={label}
                    detail={hint}
                    end={
                        <Row gap={0}>
                            <IconButton
                                icon="remove"
                                label="One fewer"
                                variant="soft"
                                disabled={count <= 1}
                                onPress={() => step(-1)}
                            />
                            <TextInput
                                ref={attach}
                                aria-label={label}
                                value={value}
                                onChangeText={onChange}
                                inputMode="numeric"
                                selectTextOnFocus
                                style={styles.count}
                            />
                            <IconButton
                                icon="add"
                                label="One more"
                                variant="soft"
                                disabled={count >= max}
                                onPress={() => step(1)}
                            />
                        </Row>
                    }
                />
            </Card>
        </Field>
    );
}
