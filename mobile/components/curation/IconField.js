import { Field, useField } from '../forms';
import { IconBadge, Row, Touch } from '../ui';

// prettier-ignore
const ICONS = [
    'restaurant', 'cafe', 'pizza', 'wine', 'beer', 'ice-cream', 'sparkles', 'cut', 'flower', 'leaf', 'heart', 'medkit',
    'bicycle', 'boat', 'barbell', 'football', 'trail-sign', 'airplane', 'ticket', 'musical-notes', 'film', 'color-palette',
    'camera', 'game-controller', 'bag-handle', 'gift', 'shirt', 'book', 'school', 'paw', 'car', 'construct', 'home', 'bed',
    'people', 'pricetag',
];

export function IconField({ form, name }) {
    const { value, onChange, error } = useField({ form, name, missing: 'Choose an icon.' });
    return (
        <Field label="Icon" error={error}>
            <Row wrap role="radiogroup" aria-label="Icon">
                {ICONS.map((icon) => (
                    <Touch
                        key={icon}
                        role="radio"
                        label={icon.replace('-', ' ')}
                        aria-checked={icon === value}
                        onPress={() => onChange(icon)}
                    >
                        <IconBadge name={icon} tone={icon === value ? 'solid' : 'brand'} size={51} square />
                    </Touch>
                ))}
            </Row>
        </Field>
    );
}
