import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useReconnection } from '../../hooks/useReconnection';
import { useOffline } from '../../stores/connection';
import { Caption, Icon, Row, Text } from '../ui';
import { styles } from './styles/OfflineBar.styles';

export function OfflineBar() {
    const { top } = useSafeAreaInsets();
    useReconnection();
    const offline = useOffline();
    useAnnouncement(offline && 'Offline');
    if (!offline) return null;
    return (
        <Row center role="alert" style={[styles.bar, { paddingTop: top + 6 }]}>
            <Icon name="cloud-offline" size={16} color="star" />
            <Text variant="strong" color="white">
                Offline
            </Text>
            <Caption color="onNight">Showing what was last loaded</Caption>
        </Row>
    );
}
