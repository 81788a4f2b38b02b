import { z } from 'zod';
import { allow } from '../http/access.js';
import * as input from '../http/input.js';
import * as output from '../http/output.js';
import { listFailingRefunds, retryRefund } from './failingRefunds.js';

const refund = z.object({
    id: output.id,
    refunded: z.boolean(),
    amount: output.amount,
    currency: z.string(),
    paymentRef: z.string(),
    failures: z.number(),
    providerMessage: z.string().nullable(),
    title: z.string(),
    reference: z.string().nullable(),
    createdAt: output.instant,
});

export function paymentRoutes(app, context) {
    app.get('/admin/refunds', {
        config: allow.admin,
        schema: {
            summary: 'Refunds that keep failing',
            querystring: input.paging,
            response: { 200: output.page(refund) },
        },
        handler: ({ query }) => listFailingRefunds(context.db, query),
    });

    app.post('/admin/refunds/:id/retry', {
        config: allow.admin,
        schema: { summary: 'Try a refund again now', params: input.byId, response: { 200: refund } },
        handler: ({ params }) => retryRefund(context, params.id),
    });
}
