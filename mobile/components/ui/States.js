import { Button } from './Button';
import { IconBadge } from './Icon';
import { Stack } from './Layout';
import { CardsSkeleton } from './Skeleton';
import { Text } from './Text';
import { styles } from './styles/States.styles';

export const EmptyState = ({ icon, tone, title, message, action, onAction }) => (
    <Stack center style={styles.state}>
        <IconBadge name={icon} tone={tone} size={76} />
        <Text variant="heading" center role="heading" aria-level={2}>
            {title}
        </Text>
        {message && (
            <Text color="secondary" center>
                {message}
            </Text>
        )}
        {action && (
            <Stack style={styles.action}>
                <Button title={action} onPress={onAction} />
            </Stack>
        )}
    </Stack>
);

function ErrorState({ query: { error, refetch } }) {
    if (error.status === 403) {
        return (
            <EmptyState
                icon="lock-closed-outline"
                tone="neutral"
                title="Not allowed"
                message="This account cannot open this."
            />
        );
    }
    const offline = error.code === 'offline';
    return (
        <EmptyState
            icon={offline ? 'cloud-offline-outline' : 'alert-circle-outline'}
            tone="neutral"
            title={offline ? 'No connection' : "That didn't load"}
            message={error.message}
            action="Retry"
            onAction={refetch}
        />
    );
}

/** Earlier data outlasts a failed refresh, unless the server says that it is gone or not ours. */
export const usableData = ({ data, error }) =>
    error?.status === 403 || error?.status === 404 ? undefined : data;

/** What shows in place of data that has not arrived. */
export const NotLoaded = ({ query, skeleton = <CardsSkeleton /> }) =>
    query.error && !query.isFetching ? <ErrorState query={query} /> : skeleton;

export function Loaded({ query, skeleton, children }) {
    const data = usableData(query);
    return data ? children(data) : <NotLoaded query={query} skeleton={skeleton} />;
}
