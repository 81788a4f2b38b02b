import { tones } from '../../constants/theme';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { styles } from './styles/Tag.styles';

export function Tag({ label, icon, tone = 'brand', style }) {
    const { text, ground } = tones[tone];
    return (
        <Row gap={4} style={[styles.tag, { backgroundColor: ground }, style]}>
            {icon && <Icon name={icon} size={13} color={text} />}
            <Text variant="tag" color={text} lines={1}>
                {label}
            </Text>
        </Row>
    );
}
