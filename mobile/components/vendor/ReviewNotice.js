import { showDay } from '../../utils/dates';
import { Notice } from '../ui';

/** Where a profile or an offer stands with review. `live` says that shoppers see an approved version. */
export function ReviewNotice({ review: { status, reason, sentAt }, live, children }) {
    const meanwhile = live ? ' Shoppers see the approved version meanwhile.' : '';
    const notice = {
        pending: {
            tone: 'pending',
            icon: 'time-outline',
            title: live ? 'Your edit is waiting for review' : 'Waiting for review',
            message: sentAt && `Sent ${showDay(sentAt)}.${meanwhile} If you change it, send it again.`,
        },
        declined: {
            tone: 'danger',
            title: live ? 'Your edit was declined' : 'Declined',
            message: `${reason}\nCorrect it and send it again.`,
        },
        unsent: (live || reason) && {
            tone: 'pending',
            icon: 'create-outline',
            title: 'You have unsent changes',
            message: `Send them for review when you are ready.${meanwhile}${reason ? `\nLast time we said: ${reason}` : ''}`,
        },
    }[status];
    return notice ? <Notice {...notice}>{children}</Notice> : null;
}
