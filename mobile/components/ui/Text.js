import { Text as PlainText } from 'react-native';
import { colors, typography } from '../../constants/theme';
import { styles } from './styles/Text.styles';

/** `color` is a theme colour's name, or a tone's text colour. */
export function Text({ variant = 'body', color = 'ink', center, fill, lines, style, ...props }) {
    return (
        <PlainText
            numberOfLines={lines}
            maxFontSizeMultiplier={2}
            style={[
                styles.text,
                typography[variant],
                { color: colors[color] ?? color },
                center && styles.center,
                fill && styles.fill,
                style,
            ]}
            {...props}
        />
    );
}

export const Caption = (props) => <Text variant="caption" color="secondary" {...props} />;
