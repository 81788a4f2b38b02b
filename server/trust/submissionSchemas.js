// What vendors and offers both show of their review.
import { z } from 'zod';
import * as output from '../http/output.js';

export const submission = z.object({
    id: output.id,
    subject: z.enum(['vendor', 'offer']),
    subjectId: output.id,
    vendorId: output.id,
    status: z.enum(['pending', 'approved', 'declined', 'withdrawn']),
    isEdit: z.boolean(),
    checks: z.array(z.string()).describe('The checks that approval needs'),
    reason: z.string().nullable(),
    createdAt: output.instant,
    decidedAt: output.instant.nullable(),
});

export const reviewState = z.object({
    status: z.enum(['unsent', 'pending', 'declined', 'approved']),
    submissionId: output.id.optional(),
    reason: z.string().nullish(),
    sentAt: output.instant.optional(),
});
