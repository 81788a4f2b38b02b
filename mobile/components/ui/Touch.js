import { Pressable } from 'react-native';
import { styles } from './styles/Touch.styles';

/** Whatever can be tapped: large enough for a thumb, and dimmed while pressed. */
export const Touch = ({ role = 'button', label, style, onPress, ...props }) => (
    <Pressable
        role={role}
        aria-label={label}
        onPress={() => onPress()}
        style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
        {...props}
    />
);
