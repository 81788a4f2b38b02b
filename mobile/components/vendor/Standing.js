import { useNavigation } from '@react-navigation/native';
import { LIMITS } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { VENDOR_STATE_TAGS } from '../../constants/labels';
import { submitting, useLeaveGuard } from '../../hooks/forms';
import { useAppeal } from '../../hooks/vendor';
import { showDate } from '../../utils/dates';
import { text } from '../../utils/readers';
import { TextField } from '../forms';
import { lastChecked } from '../trust';
import { Button, Card, ListRow, Notice, Stack, Tag, Text, TextButton } from '../ui';
import { ReviewNotice } from './ReviewNotice';
import { styles } from './styles/Standing.styles';

const STANDINGS = {
    unsubmitted: {
        icon: 'create',
        title: 'Finish your application',
        since: () => 'It has not been sent yet',
        next: 'We start checking as soon as you send it.',
        action: 'Continue application',
    },
    waiting: {
        icon: 'hourglass',
        title: 'We are checking your business',
        since: ({ review }) => `Sent ${showDate(review.sentAt)}`,
        next: 'A person checks your registration, address and phone, and we e-mail you the decision. Meanwhile you can draft offers.',
    },
    declined: {
        icon: 'close-circle',
        title: 'Your application was declined',
        next: 'Correct it and send it again.',
        action: 'Correct application',
    },
    verified: {
        icon: 'shield-checkmark',
        title: 'Your badge is live',
        since: ({ checks }) => `Checked ${lastChecked(checks)}`,
    },
    revoked: {
        icon: 'remove-circle',
        title: 'Your verification was revoked',
        next: 'Your offers are hidden, and your bookings stand. You may apply again.',
        action: 'Apply again',
    },
    suspended: {
        icon: 'ban',
        title: 'Your business is suspended',
        next: 'Your offers are hidden. You can still serve or cancel the bookings that stand.',
    },
};

function AppealForm() {
    const form = useForm({ defaultValues: { message: '' } });
    const appeal = useAppeal();
    useLeaveGuard(form);
    return (
        <>
            <TextField
                form={form}
                name="message"
                label="Your appeal"
                note="You can appeal once"
                read={text(LIMITS.description, 'Tell us why we should look again.')}
                multiline
            />
            <Button
                title="Send appeal"
                busy={appeal.busy}
                onPress={submitting(form, ({ message }) => appeal.run(message))}
            />
        </>
    );
}

function Appeal({ appeal }) {
    if (!appeal) return <AppealForm />;
    if (appeal.status === 'declined')
        return <Notice tone="neutral" title="Your appeal was declined" message={appeal.answer} />;
    return (
        <Notice
            tone="pending"
            icon="time-outline"
            title="Your appeal is waiting"
            message={`Sent ${showDate(appeal.createdAt)}. We will e-mail you the answer.`}
        />
    );
}

/** Where the vendor stands, and what to do next. */
export function Standing({ vendor }) {
    const navigation = useNavigation();
    const {
        icon,
        title,
        since = ({ decidedAt }) => decidedAt && showDate(decidedAt),
        next,
        action,
    } = STANDINGS[vendor.state];
    const tag = VENDOR_STATE_TAGS[vendor.state];
    return (
        <>
            <Card flush>
                <ListRow
                    icon={icon}
                    tone={tag.tone}
                    title={title}
                    detail={since(vendor)}
                    end={!next && <Tag {...tag} />}
                />
                {next && (
                    <Stack style={styles.more}>
                        {tag.tone === 'danger' && (
                            <Notice tone="danger" title="Reason" message={vendor.reason} />
                        )}
                        <Text color="secondary">{next}</Text>
                        {action && (
                            <Button title={action} onPress={() => navigation.navigate('Application')} />
                        )}
                        {vendor.state === 'suspended' && <Appeal appeal={vendor.appeal} />}
                    </Stack>
                )}
            </Card>
            {vendor.state === 'verified' && (
                <ReviewNotice review={vendor.review} live>
                    <TextButton
                        title="Open the profile"
                        iconAfter="chevron-forward"
                        onPress={() => navigation.navigate('BusinessProfile')}
                        inline
                    />
                </ReviewNotice>
            )}
        </>
    );
}
