import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, space } from '../../constants/theme';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { styles } from './styles/Header.styles';

export function BackButton({ variant = 'glass' }) {
    const navigation = useNavigation();
    return <IconButton icon="arrow-back" label="Back" variant={variant} onPress={navigation.goBack} />;
}

/** Holds controls over a picture at the top of a screen, clear of the status bar. */
export function FloatingBar({ offset = space.gutter, children }) {
    const { top } = useSafeAreaInsets();
    return <View style={[styles.floating, { top: top + offset }]}>{children}</View>;
}

/** Keeps the light status bar readable on a screen whose content scrolls beneath it. */
export function StatusBarShade() {
    const { top } = useSafeAreaInsets();
    return <View style={[styles.shade, { height: top }]} />;
}

export function HeaderBand({ children }) {
    const { top } = useSafeAreaInsets();
    return (
        <LinearGradient {...gradients.header} style={[styles.band, { paddingTop: top + space.gutter }]}>
            {children}
        </LinearGradient>
    );
}

export const TitleBar = ({ title, subtitle, back = true, end }) => (
    <HeaderBand>
        <Row gap={12}>
            {back && <BackButton />}
            <Stack gap={0} fill>
                <Text variant="title" color="white" role="heading" lines={2}>
                    {title}
                </Text>
                {Boolean(subtitle) && (
                    <Text variant="caption" color="white" lines={1}>
                        {subtitle}
                    </Text>
                )}
            </Stack>
            {end}
        </Row>
    </HeaderBand>
);
