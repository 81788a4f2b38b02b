import { View } from 'react-native';
import { Icon, IconBadge } from './Icon';
import { Row, Stack } from './Layout';
import { Caption, Text } from './Text';
import { Touch } from './Touch';
import { styles } from './styles/ListRow.styles';

/** A title and a detail between two optional ends. With `onPress`, it is a button with a chevron. */
export function ListRow({
    icon,
    tone,
    start,
    title,
    detail,
    end,
    onPress,
    chevron = Boolean(onPress),
    style,
    ...props
}) {
    const Frame = onPress ? Touch : View;
    return (
        <Frame style={[styles.row, style]} {...(onPress && { onPress })} {...props}>
            <Row gap={12}>
                {icon ? <IconBadge name={icon} tone={tone} size={38} square /> : start}
                <Stack gap={0} fill>
                    <Text variant="strong">{title}</Text>
                    {Boolean(detail) && <Caption>{detail}</Caption>}
                </Stack>
                {end}
                {chevron && <Icon name="chevron-forward" color="secondary" />}
            </Row>
        </Frame>
    );
}

export const Fact = ({ label, children, ...props }) => (
    <Stack gap={2} {...props}>
        <Caption>{label}</Caption>
        <Text variant="strong" selectable>
            {children}
        </Text>
    </Stack>
);
