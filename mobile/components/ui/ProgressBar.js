import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { gradients } from '../../constants/theme';
import { styles } from './styles/ProgressBar.styles';

export function ProgressBar({ fraction, label }) {
    const percent = Math.round(fraction * 100);
    return (
        <View
            accessible
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={styles.track}
        >
            <LinearGradient {...gradients.progress} style={[styles.bar, { width: `${percent}%` }]} />
        </View>
    );
}
