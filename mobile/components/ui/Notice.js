import { tones } from '../../constants/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { Icon } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { styles } from './styles/Notice.styles';

export function Notice({
    tone = 'brand',
    icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
    title,
    message,
    children,
}) {
    const { text, ground } = tones[tone];
    useAnnouncement(tone === 'danger' && message);
    return (
        <Row
            top
            gap={10}
            role={tone === 'danger' ? 'alert' : undefined}
            style={[styles.notice, { backgroundColor: ground }]}
        >
            <Icon name={icon} size={20} color={text} />
            <Stack gap={3} fill>
                {title && (
                    <Text variant="strong" color={text}>
                        {title}
                    </Text>
                )}
                {Boolean(message) && (
                    <Text color={tone === 'brand' ? 'ink' : text} style={styles.message}>
                        {message}
                    </Text>
                )}
                {children}
            </Stack>
        </Row>
    );
}
