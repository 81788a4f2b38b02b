import { Icon } from './Icon';
import { Row } from './Layout';
import { Caption } from './Text';

export const IconLine = ({ icon, children }) => (
    <Row top gap={6}>
        <Icon name={icon} size={16} color="secondary" />
        <Caption>{children}</Caption>
    </Row>
);
