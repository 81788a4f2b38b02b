import { CHECK_LABELS } from '../../constants/labels';
import { showDate, showTime } from '../../utils/dates';
import { Card, ListRow } from '../ui';

const GOOD = { icon: 'checkmark', tone: 'confirmed' };
const BAD = { icon: 'close', tone: 'danger' };

const ACTIONS = {
    vendor_approved: { title: 'Verified', ...GOOD, icon: 'shield-checkmark' },
    vendor_declined: { title: 'Application declined', ...BAD },
    vendor_edit_approved: { title: 'Profile edit approved', ...GOOD },
    vendor_edit_declined: { title: 'Profile edit declined', ...BAD },
    vendor_revoked: { title: 'Verification revoked', ...BAD },
    vendor_suspended: { title: 'Suspended', ...BAD, icon: 'ban' },
    vendor_reinstated: { title: 'Reinstated', ...GOOD },
    appeal_declined: { title: 'Appeal declined', ...BAD },
    offer_approved: { title: 'Offer approved', ...GOOD },
    offer_declined: { title: 'Offer declined', ...BAD },
    offer_edit_approved: { title: 'Offer edit approved', ...GOOD },
    offer_edit_declined: { title: 'Offer edit declined', ...BAD },
    offer_taken_down: { title: 'Offer taken down', ...BAD, icon: 'ban' },
    review_removed: { title: 'Review removed', ...BAD },
    report_dismissed: { title: 'Report dismissed', icon: 'flag', tone: 'neutral' },
};

export function HistoryEntry({ entry: { action, offerTitle, reason, checks, adminName, createdAt } }) {
    const lines = [
        offerTitle,
        reason && `“${reason}”`,
        checks.length > 0 &&
            `Checked: ${checks.map((check) => CHECK_LABELS[check].label.toLowerCase()).join(', ')}`,
        `${adminName ?? 'A former admin'} · ${showDate(createdAt)}, ${showTime(createdAt)}`,
    ];
    return (
        <Card flush>
            <ListRow {...ACTIONS[action]} detail={lines.filter(Boolean).join('\n')} />
        </Card>
    );
}
