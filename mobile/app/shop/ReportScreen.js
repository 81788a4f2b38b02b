import { LIMITS } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { TextField } from '../../components/forms';
import { Button, Notice, Screen } from '../../components/ui';
import { useReport } from '../../hooks/catalog';
import { submitting, useLeaveGuard } from '../../hooks/forms';
import { text } from '../../utils/readers';

const SUBJECTS = {
    offer: { noun: 'offer', example: 'For example, the price or the pictures are not what you got.' },
    vendor: { noun: 'business', example: 'For example, it has closed, or is not who it says it is.' },
    review: { noun: 'review', example: "For example, it is abusive, or gives away someone's details." },
};

export function ReportScreen({ route }) {
    const { subject, id: subjectId } = route.params;
    const form = useForm({ defaultValues: { reason: '' } });
    const leave = useLeaveGuard(form);
    const report = useReport();
    const send = submitting(form, ({ reason }) =>
        report.run({ subject, subjectId, reason }).then(() => leave()),
    );

    return (
        <Screen
            title={`Report this ${SUBJECTS[subject].noun}`}
            subtitle="A person reads every report"
            footer={<Button title="Send report" busy={report.busy} onPress={send} />}
        >
            <TextField
                form={form}
                name="reason"
                label="What is wrong?"
                hint={SUBJECTS[subject].example}
                read={text(LIMITS.reason, 'Tell us what is wrong.')}
                multiline
            />
            <Notice
                icon="lock-closed-outline"
                title="This stays with us"
                message="The business never learns who reported it. We will e-mail you what we decide."
            />
        </Screen>
    );
}
