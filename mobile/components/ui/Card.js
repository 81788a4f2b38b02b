import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from './Layout';
import { Touch } from './Touch';
import { styles } from './styles/Card.styles';

export function Card({ onPress, flush, style, ...props }) {
    const look = [styles.card, flush && styles.flush, style];
    return onPress ? <Touch onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

/** A card of rows with a line between them. */
export const RowGroup = ({ children, ...props }) => (
    <Card flush {...props}>
        {Children.toArray(children).map((row, index) => (
            <Fragment key={row.key}>
                {index > 0 && <Divider />}
                {row}
            </Fragment>
        ))}
    </Card>
);
