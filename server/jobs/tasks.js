import { forgetOldSignIns } from '../accounts/signIn.js';
import { mailBookingNews } from '../bookings/mails.js';
import { ageOutBookings } from '../bookings/popularity.js';
import { deleteFiles } from '../media/uploads.js';
import { settleUnfinishedPayment, undoAbandonedCharge } from '../payments/holds.js';
import { sendRefund } from '../payments/refunds.js';
import { mailDecision, mailReportOutcome } from '../trust/mails.js';
import { freeOrphanedJobs } from './queue.js';

// A task is `(context, payload) => Promise`. One that throws is retried with a growing delay.

export const QUEUED_TASKS = {
    deleteFiles,
    mailBookingNews,
    mailDecision,
    mailReportOutcome,
    sendRefund,
    settleUnfinishedPayment,
    undoAbandonedCharge,
};

export const EVERY_MINUTE_TASKS = {
    ageOutBookings,
    forgetOldSignIns,
    freeOrphanedJobs,
};
