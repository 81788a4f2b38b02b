import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';
import { colors, radii, tones } from '../../constants/theme';
import { styles } from './styles/Icon.styles';

export const Icon = ({ name, size = 18, color = 'ink' }) => (
    <Ionicons name={name} size={size} color={colors[color] ?? color} aria-hidden />
);

export function IconBadge({ name, tone = 'brand', size = 40, square }) {
    const { text, ground } = tones[tone];
    return (
        <View
            style={[
                styles.badge,
                {
                    width: size,
                    height: size,
                    backgroundColor: ground,
                    borderRadius: square ? radii.medium : radii.pill,
                },
            ]}
        >
            <Icon name={name} size={size / 2} color={text} />
        </View>
    );
}
