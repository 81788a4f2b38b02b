import { useVendorDecision } from '../../hooks/admin';
import { askFirst } from '../../stores/overlays';
import { ReasonButton } from '../forms';
import { Button, Row } from '../ui';
import { SuspendButton } from './SuspendButton';
import { VerifyButton } from './VendorRow';

function ReasonedDecision({ vendor, decision, button, ...sheet }) {
    const decide = useVendorDecision(vendor.id, decision);
    return (
        <ReasonButton
            title={button}
            variant="outline"
            compact
            fill
            sheet={{
                ...sheet,
                subtitle: vendor.name,
                readBy: 'the vendor',
                onSubmit: (reason) => decide.run({ reason }),
            }}
        />
    );
}

/** Every decision that the vendor's state allows. */
export function VendorDecisions({ vendor }) {
    const reinstate = useVendorDecision(vendor.id, 'reinstate');

    async function askAndReinstate() {
        const question = {
            title: 'Reinstate this vendor?',
            message: 'What was live before the suspension goes back on sale at once.',
            yes: 'Reinstate vendor',
            harmless: true,
        };
        if (await askFirst(question)) reinstate.start();
    }

    return (
        <Row wrap>
            <VerifyButton vendor={vendor} />
            {vendor.verified && (
                <ReasonedDecision
                    vendor={vendor}
                    decision="revoke"
                    button="Revoke"
                    title="Revoke the verification?"
                    message="Their offers leave the app. Their bookings stand, and they may apply again."
                    action="Revoke badge"
                />
            )}
            {vendor.appeal?.status === 'open' && (
                <ReasonedDecision
                    vendor={vendor}
                    decision="decline-appeal"
                    button="Decline appeal"
                    title="Decline this appeal?"
                    message="They stay suspended, and cannot appeal again."
                    action="Send answer"
                />
            )}
            <SuspendButton vendor={vendor} compact />
            {vendor.status === 'suspended' && (
                <Button title="Reinstate" compact fill busy={reinstate.busy} onPress={askAndReinstate} />
            )}
        </Row>
    );
}
