import { useNavigation } from '@react-navigation/native';
import { AdminFrame, SuspendButton, TakedownButton, VendorRow } from '../../components/admin';
import { ReasonButton } from '../../components/forms';
import { ShopperReview } from '../../components/reviews';
import { PictureHeading } from '../../components/trust';
import { Button, Caption, Card, LoadedScreen, Notice, Row, Section, TextButton } from '../../components/ui';
import { useDismissReport, useRemoveReview, useReportRecord } from '../../hooks/admin';
import { showDay } from '../../utils/dates';

function Actions({ report: { id, subject, subjectId, vendor, offer } }) {
    const navigation = useNavigation();
    const dismiss = useDismissReport(id);
    const removal = {
        title: 'Remove this review?',
        message: 'It is deleted, and no longer counts towards the rating.',
        readBy: 'the vendor',
        action: 'Remove it',
        onSubmit: useRemoveReview(subjectId).run,
        onDone: navigation.goBack,
    };
    return (
        <Row gap={12}>
            <Button
                title="Dismiss"
                variant="outline"
                fill
                busy={dismiss.busy}
                onPress={() => dismiss.start(undefined, () => navigation.goBack())}
            />
            {subject === 'offer' && offer.status === 'published' && <TakedownButton offer={offer} fill />}
            {subject === 'vendor' && <SuspendButton vendor={vendor} />}
            {subject === 'review' && (
                <ReasonButton title="Remove review" icon="trash-outline" fill sheet={removal} />
            )}
        </Row>
    );
}

function ReportReview({ report }) {
    const navigation = useNavigation();
    const { vendor, offer, review } = report;
    const isOpen = report.status === 'open';
    const offerIsLive = offer?.status === 'published' && vendor.state === 'verified';
    return (
        <AdminFrame
            title={`Reported ${report.subject}`}
            subtitle={`Sent ${showDay(report.createdAt)}`}
            footer={isOpen && <Actions report={report} />}
        >
            {!isOpen && (
                <Notice
                    tone="confirmed"
                    icon="checkmark-circle-outline"
                    title={`This report was ${report.status}`}
                    message="The reporter has been told."
                />
            )}
            <Notice
                tone="pending"
                icon="flag"
                title={`${report.reporterName} says`}
                message={report.reason}
            />
            {review && (
                <Section title="The review">
                    <ShopperReview review={review} reportable={false} />
                </Section>
            )}
            {offer && (
                <Section title="The offer">
                    <Card>
                        <PictureHeading
                            imageUrl={offer.imageUrl}
                            size={56}
                            title={offer.title}
                            end={
                                offerIsLive && (
                                    <TextButton
                                        title="View live"
                                        iconAfter="chevron-forward"
                                        onPress={() => navigation.push('Offer', { id: offer.id })}
                                    />
                                )
                            }
                        />
                    </Card>
                </Section>
            )}
            <Section title="The vendor">
                <Card>
                    <VendorRow vendor={vendor} />
                </Card>
            </Section>
            <Caption>The reporter is told what you decide. The vendor never learns who reported.</Caption>
        </AdminFrame>
    );
}

export const ReportReviewScreen = ({ route }) => (
    <LoadedScreen title="Report" query={useReportRecord(route.params.id)}>
        {(report) => <ReportReview report={report} />}
    </LoadedScreen>
);
