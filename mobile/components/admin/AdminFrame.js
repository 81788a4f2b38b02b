import { Screen, Tag } from '../ui';

export const AdminFrame = (props) => (
    <Screen end={<Tag label="Admin" icon="key" tone="night" />} {...props} />
);
