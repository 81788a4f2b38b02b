import { View } from 'react-native';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touch } from './Touch';
import { styles } from './styles/Chip.styles';

/** A pill. Give it a `role` of radio or checkbox where it is one of a set of choices. */
export function Chip({
    title,
    icon,
    iconAfter,
    count,
    selected = false,
    tinted,
    role,
    onPress,
    style,
    ...props
}) {
    const accent = selected ? 'white' : 'brand';
    const look = [styles.chip, tinted && styles.tinted, selected && styles.selected, style];
    const content = (
        <Row gap={6} center>
            {icon && <Icon name={icon} size={17} color={accent} />}
            <Text variant="label" color={selected || tinted ? accent : 'ink'} lines={1}>
                {title}
            </Text>
            {count > 0 && <Tag label={count} style={styles.count} />}
            {iconAfter && <Icon name={iconAfter} size={15} color={accent} />}
        </Row>
    );
    if (!onPress) return <View style={look}>{content}</View>;
    return (
        <Touch role={role} aria-checked={role && selected} onPress={onPress} style={look} {...props}>
            {content}
        </Touch>
    );
}

/** One choice among `options`, each `{ value, label, icon?, count? }`. Put them in a Row or a Rail. */
export const ChoiceChips = ({ options, value, onChange }) =>
    options.map((option) => (
        <Chip
            key={option.label}
            role="radio"
            title={option.label}
            icon={option.icon}
            count={option.count}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
        />
    ));
