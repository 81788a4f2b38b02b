import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator } from 'react-native';
import { colors, gradients } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touch } from './Touch';
import { styles } from './styles/Button.styles';

const TEXT_COLORS = {
    primary: 'white',
    outline: 'ink',
    soft: 'brand',
    danger: 'white',
    softDanger: 'danger',
    light: 'brand',
    outlineLight: 'white',
    disabled: 'secondary',
};

export function Button({
    title,
    variant = 'primary',
    icon,
    iconAfter,
    busy,
    disabled,
    compact,
    fill,
    ...props
}) {
    const look = disabled ? 'disabled' : variant;
    const color = TEXT_COLORS[look];
    return (
        <Touch
            label={title}
            disabled={Boolean(disabled || busy)}
            aria-busy={busy}
            style={[styles.button, compact && styles.compact, fill && styles.fill, styles[look]]}
            {...props}
        >
            {look === 'primary' && <LinearGradient {...gradients.button} style={styles.sheen} />}
            <Row center>
                {busy ? (
                    <ActivityIndicator color={colors[color]} aria-label="Working" />
                ) : (
                    icon && <Icon name={icon} color={color} />
                )}
                <Text variant="strong" color={color} center style={!compact && styles.title}>
                    {title}
                </Text>
                {iconAfter && <Icon name={iconAfter} color={color} />}
            </Row>
        </Touch>
    );
}

export const TextButton = ({ title, icon, iconAfter, color = 'brand', inline, ...props }) => (
    <Touch label={title} style={[styles.textButton, inline && styles.inline]} {...props}>
        <Row center gap={5}>
            {icon && <Icon name={icon} size={16} color={color} />}
            <Text variant="strong" color={color} style={styles.textButtonTitle}>
                {title}
            </Text>
            {iconAfter && <Icon name={iconAfter} size={16} color={color} />}
        </Row>
    </Touch>
);

const ICON_COLORS = { plain: 'secondary', soft: 'brand', floating: 'ink', glass: 'white', shaded: 'white' };

export const IconButton = ({ icon, variant = 'plain', disabled, ...props }) => (
    <Touch disabled={disabled} style={[styles.round, styles[variant], disabled && styles.faded]} {...props}>
        <Icon name={icon} size={20} color={ICON_COLORS[variant]} />
    </Touch>
);
