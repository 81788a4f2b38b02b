import { View } from 'react-native';
import { Icon, IconBadge } from './Icon';
import { Row } from './Layout';
import { ListRow } from './ListRow';
import { Tag } from './Tag';
import { Text } from './Text';
import { Touch } from './Touch';
import { styles } from './styles/Choices.styles';

const RadioMark = ({ selected }) => (
    <Icon
        name={selected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={selected ? 'brand' : 'outline'}
    />
);

export const RadioRow = ({ selected, end = <RadioMark selected={selected} />, ...props }) => (
    <ListRow role="radio" aria-checked={selected} chevron={false} end={end} {...props} />
);

export const RadioCard = ({ icon, selected, disabled, ...props }) => (
    <RadioRow
        selected={selected}
        disabled={disabled}
        start={icon && <IconBadge name={icon} tone={selected ? 'solid' : 'brand'} />}
        style={[styles.card, selected && styles.chosenCard, disabled && !selected && styles.unavailable]}
        {...props}
    />
);

export const CheckRow = ({ checked, onChange, ...props }) => (
    <ListRow
        role="checkbox"
        aria-checked={checked}
        chevron={false}
        start={
            <Icon
                name={checked ? 'checkbox' : 'square-outline'}
                size={24}
                color={checked ? 'brand' : 'outline'}
            />
        }
        onPress={() => onChange(!checked)}
        {...props}
    />
);

export const Segments = ({ options, value, onChange }) => (
    <View role="tablist" style={styles.segments}>
        {options.map((option) => {
            const selected = option.value === value;
            return (
                <Touch
                    key={option.value}
                    role="tab"
                    label={option.label}
                    aria-selected={selected}
                    onPress={() => onChange(option.value)}
                    style={[styles.segment, selected && styles.chosenSegment]}
                >
                    <Row center>
                        <Text variant="strong" color={selected ? 'white' : 'secondary'}>
                            {option.label}
                        </Text>
                        {Boolean(option.count) && <Tag label={option.count} style={styles.count} />}
                    </Row>
                </Touch>
            );
        })}
    </View>
);
