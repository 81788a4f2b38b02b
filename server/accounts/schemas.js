import { LIMITS, readPhone, readSignInCode } from '@townpick/rules';
import { z } from 'zod';
import * as input from '../http/input.js';
import * as output from '../http/output.js';

export const codeRequest = z.object({ email: input.email });

export const tokenRequest = codeRequest.extend({
    code: input.readWith(readSignInCode),
    fullName: input.text(LIMITS.name).nullish(),
});

export const profileChanges = z
    .object({
        fullName: input.text(LIMITS.name, 'Enter your name.'),
        phone: input.clearable(readPhone),
        defaultCityId: input.id.nullable(),
    })
    .partial();

export const newAddress = z.object({
    label: input.text(LIMITS.name).optional(),
    recipient: input.text(LIMITS.name, 'Enter who orders are for.'),
    phone: input.phone,
    address: input.text(LIMITS.address, 'Enter the delivery address.'),
    cityId: input.id,
});

export const address = z.object({
    id: output.id,
    label: z.string(),
    recipient: z.string(),
    phone: z.string(),
    address: z.string(),
    cityId: output.id,
});

export const codeSent = z.object({ sent: z.boolean() });

export const user = z.object({
    id: output.id,
    email: z.string(),
    fullName: z.string(),
    phone: z.string().nullable(),
    role: z.enum(['shopper', 'vendor', 'admin']),
    defaultCityId: output.id.nullable(),
    createdAt: output.instant,
});

export const session = z.object({ token: z.string(), user });
