import { LIMITS } from '@townpick/rules';
import { z } from 'zod';
import * as input from '../http/input.js';
import * as output from '../http/output.js';

export const rating = z.object({
    stars: input.wholeNumber(1, 5),
    comment: input.text(LIMITS.comment).default(''),
});

export const review = z.object({
    id: output.id,
    offerId: output.id,
    author: z.string(),
    stars: z.number(),
    comment: z.string(),
    createdAt: output.instant,
});

export const myReview = z.object({ review: review.nullable() });
