import { useNavigation } from '@react-navigation/native';
import { countOf } from '@townpick/rules';
import { useState } from 'react';
import { AdminFrame, OfferReview, ProfileReview } from '../../components/admin';
import { ReasonButton } from '../../components/forms';
import {
    Button,
    Caption,
    CheckRow,
    EmptyState,
    LoadedScreen,
    Notice,
    Row,
    RowGroup,
    Section,
} from '../../components/ui';
import { CHECK_LABELS } from '../../constants/labels';
import { useApprove, useDecline, useSubmission } from '../../hooks/admin';
import { showDay } from '../../utils/dates';
import { toggled } from '../../utils/lists';

const NO_LONGER_PENDING = {
    approved: 'This has been approved.',
    declined: 'This has been declined.',
    withdrawn: 'The vendor changed this after sending it. It returns to the queue when they send it again.',
};

const Checklist = ({ checks, ticked, onChange }) => (
    <Section title="Checklist" note={`${ticked.length} of ${checks.length} ticked`}>
        <RowGroup>
            {checks.map((check) => (
                <CheckRow
                    key={check}
                    title={CHECK_LABELS[check].task}
                    checked={ticked.includes(check)}
                    onChange={() => onChange(toggled(ticked, check))}
                />
            ))}
        </RowGroup>
    </Section>
);

function Submission({ submission }) {
    const navigation = useNavigation();
    const { id, subject, status, checks, blocked, isEdit } = submission;
    const [ticked, setTicked] = useState([]);
    const approve = useApprove(id);
    const decline = useDecline(id);
    const unticked = checks.length - ticked.length;
    const titles = {
        title: `Review ${subject}`,
        subtitle: `${isEdit ? 'Edit sent' : 'Sent'} ${showDay(submission.createdAt)}`,
    };

    if (status !== 'pending') {
        return (
            <AdminFrame {...titles}>
                <EmptyState
                    icon="checkmark-done"
                    title="Nothing left to decide"
                    message={NO_LONGER_PENDING[status]}
                    action="Go back"
                    onAction={navigation.goBack}
                />
            </AdminFrame>
        );
    }

    const declining = {
        title: 'Decline this?',
        subtitle: submission.vendor.name,
        message: 'Say what to correct, so that they can send it again.',
        readBy: 'the vendor',
        action: 'Send decision',
        onSubmit: decline.run,
        onDone: navigation.goBack,
    };
    return (
        <AdminFrame
            {...titles}
            footer={
                <>
                    {unticked > 0 && (
                        <Caption center>
                            To approve, tick {countOf(unticked, 'more check')} in the checklist.
                        </Caption>
                    )}
                    <Row gap={12}>
                        <ReasonButton title="Decline" icon="close" fill sheet={declining} />
                        <Button
                            title="Approve"
                            icon="checkmark"
                            fill
                            busy={approve.busy}
                            disabled={Boolean(blocked) || unticked > 0}
                            onPress={() => approve.start(ticked, () => navigation.goBack())}
                        />
                    </Row>
                </>
            }
        >
            {blocked && <Notice tone="pending" title="On hold" message={blocked} />}
            {subject === 'vendor' ? (
                <ProfileReview submission={submission} />
            ) : (
                <OfferReview submission={submission} />
            )}
            {checks.length > 0 ? (
                <Checklist checks={checks} ticked={ticked} onChange={setTicked} />
            ) : (
                <Notice message="This edit repeats none of the three checks." />
            )}
        </AdminFrame>
    );
}

export const SubmissionScreen = ({ route }) => (
    <LoadedScreen title="Review" query={useSubmission(route.params.id)}>
        {(submission) => <Submission submission={submission} />}
    </LoadedScreen>
);
