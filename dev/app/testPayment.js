import { ReceiptLine } from '@townpick/mobile/components/bookings';
import { Button, Card, IconBadge, Notice, Sheet } from '@townpick/mobile/components/ui';
import { showMoney } from '@townpick/mobile/utils/money';
import { uniqueKey } from '@townpick/mobile/utils/uniqueKey';
import { DECLINED_PREFIX } from '../paymentRefs';
import { showStandInSheet } from './StandInSheets';

export const startTestPayment = (amountDue, { title, currency }) =>
    showStandInSheet((finish) => {
        const payWith = (prefix) => finish({ ok: true, paymentRef: prefix + uniqueKey() });
        return (
            <Sheet
                title="Test payment"
                subtitle={title}
                start={<IconBadge name="card" size={52} square />}
                onClose={() => finish({ ok: false })}
            >
                <Card>
                    <ReceiptLine label="To pay" amount={amountDue} currency={currency} weight="due" />
                </Card>
                <Notice
                    tone="pending"
                    icon="flask-outline"
                    message="This is a test payment. No money moves."
                />
                <Button title={`Pay ${showMoney(amountDue, currency)}`} onPress={() => payWith('test-')} />
                <Button
                    title="Pay with a card that fails"
                    variant="outline"
                    onPress={() => payWith(DECLINED_PREFIX)}
                />
            </Sheet>
        );
    });
