import { Stack } from './Layout';
import { Text } from './Text';
import { styles } from './styles/Avatar.styles';

export const Avatar = ({ name, large }) => (
    <Stack center aria-hidden style={[styles.avatar, large && styles.large]}>
        <Text variant={large ? 'display' : 'heading'} color="brand" maxFontSizeMultiplier={1.2}>
            {[...name][0].toUpperCase()}
        </Text>
    </Stack>
);
