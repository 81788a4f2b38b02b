import { Row, Stack } from './Layout';
import { Caption, Text } from './Text';

/** A heading over its content. An `eyebrow` makes it a major one. */
export const Section = ({ eyebrow, title, note, action, children }) => (
    <Stack gap={10}>
        <Row spread>
            <Stack gap={0} fill>
                {eyebrow && (
                    <Text variant="eyebrow" color="brand">
                        {eyebrow}
                    </Text>
                )}
                <Text variant={eyebrow ? 'title' : 'heading'} role="heading" aria-level={2}>
                    {title}
                </Text>
            </Stack>
            {note ? <Caption>{note}</Caption> : action}
        </Row>
        {children}
    </Stack>
);
