import { countOf } from '@townpick/rules';
import { AdminFrame } from '../../components/admin';
import { ReceiptLine } from '../../components/bookings';
import { Button, Caption, Card, EmptyState, Notice, PagedList } from '../../components/ui';
import { useFailingRefunds, useRetryRefund } from '../../hooks/admin';
import { showProblem, showToast } from '../../stores/overlays';

const tellOutcome = ({ refunded, providerMessage }) =>
    refunded ? showToast('Refunded') : showProblem(`It failed again. ${providerMessage ?? ''}`);

function FailingRefund({
    refund: { id, title, amount, currency, reference, paymentRef, failures, providerMessage },
}) {
    const retry = useRetryRefund();
    return (
        <Card>
            <ReceiptLine label={title} amount={amount} currency={currency} weight="total" />
            <Caption selectable>
                {reference ? `Booking ${reference}` : 'No booking was made'} · Payment {paymentRef}
            </Caption>
            <Notice tone="danger" title={`Failed ${countOf(failures, 'time')}`} message={providerMessage} />
            <Button
                title="Retry"
                icon="refresh"
                compact
                busy={retry.busy}
                onPress={() => retry.start(id, tellOutcome)}
            />
        </Card>
    );
}

export const RefundsScreen = () => (
    <AdminFrame title="Refunds" subtitle="That keep failing" scroll={false}>
        <PagedList
            query={useFailingRefunds()}
            renderItem={(refund) => <FailingRefund refund={refund} />}
            empty={
                <EmptyState
                    icon="checkmark-done"
                    tone="verified"
                    title="No refund is stuck"
                    message="One that fails twice appears here."
                />
            }
        />
    </AdminFrame>
);
