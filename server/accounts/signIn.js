import { randomInt, timingSafeEqual } from 'node:crypto';
import { SIGN_IN_CODE } from '@townpick/rules';
import { lockName } from '../db/locks.js';
import { sql, valuesOf } from '../db/sql.js';
import { digest } from '../digest.js';
import { invalid, tooMany, unavailable } from '../http/errors.js';
import { letter } from '../mail/letter.js';
import { openSession, SESSION_HAS_LAPSED } from './sessions.js';

const TRIES_PER_CODE = 5;
const UNUSED_CODES_PER_HOUR = 5;
const WRONG_TRIES_PER_DAY = 50;

const randomCode = () => String(randomInt(10 ** SIGN_IN_CODE.digits)).padStart(SIGN_IN_CODE.digits, '0');

/** Tries for one address take turns, so that the limits hold across requests and servers. */
async function takeTurn(tx, email) {
    await lockName(tx, `sign-in ${email}`);
    const { wrongTries } = await tx.one(sql`
        SELECT sum(wrong_tries) AS wrong_tries FROM sign_in_codes
        WHERE email = ${email} AND created_at > now() - interval '1 day'`);
    if (wrongTries >= WRONG_TRIES_PER_DAY)
        throw tooMany('Too many wrong codes for this address. Try again tomorrow.');
}

async function storeCode(tx, { email, clientHash, codeHash }) {
    await takeTurn(tx, email);
    const { unused } = await tx.one(sql`
        SELECT count(*) AS unused FROM sign_in_codes
        WHERE email = ${email} AND client_hash = ${clientHash} AND NOT used AND created_at > now() - interval '1 hour'`);
    if (unused >= UNUSED_CODES_PER_HOUR) {
        throw tooMany('We have sent several codes already. Use the newest, or try again in an hour.');
    }
    return tx.one(sql`INSERT INTO sign_in_codes ${valuesOf({ email, clientHash, codeHash })} RETURNING id`);
}

/** Mails the code at once rather than by a job: someone is waiting, and the database never holds it. */
export async function sendCode({ db, mail, log }, email, clientAddress) {
    const code = randomCode();
    const { id } = await db.transaction((tx) =>
        storeCode(tx, { email, clientHash: digest(clientAddress), codeHash: digest(code) }),
    );
    try {
        await mail.send(
            letter({
                to: email,
                subject: `${code} is your Townpick code`,
                paragraphs: [
                    `Enter ${code} in the app to sign in. It works once, for ${SIGN_IN_CODE.minutes} minutes.`,
                    'If you did not ask for it, you can ignore this e-mail.',
                ],
            }),
        );
    } catch (error) {
        log.warn({ err: error }, 'A sign-in code could not be mailed');
        await db.run(sql`DELETE FROM sign_in_codes WHERE id = ${id} AND wrong_tries = 0`);
        throw unavailable('mail_unavailable', 'We could not send the code. Check the address and try again.');
    }
}

/** Only an address's newest code works, so asking for many does not make guessing easier. */
async function liveCode(tx, email) {
    const newest = await tx.one(sql`
        SELECT *, created_at <= now() - make_interval(mins => ${SIGN_IN_CODE.minutes}) AS expired
        FROM sign_in_codes WHERE email = ${email} ORDER BY id DESC LIMIT 1`);
    if (newest && !newest.used && !newest.expired && newest.wrongTries < TRIES_PER_CODE) return newest;
    throw invalid({ code: 'That code no longer works. Ask for a new one.' }, 'code_expired');
}

async function findOrCreateUser(tx, email, fullName) {
    const user = await tx.one(sql`SELECT * FROM users WHERE email = ${email}`);
    if (user) return user;
    if (!fullName) throw invalid({ fullName: 'Enter your name.' }, 'name_required');
    return tx.one(sql`INSERT INTO users ${valuesOf({ email, fullName })} RETURNING *`);
}

export async function redeemCode({ db }, { email, code, fullName }) {
    const session = await db.transaction(async (tx) => {
        await takeTurn(tx, email);
        const { id, codeHash } = await liveCode(tx, email);
        if (!timingSafeEqual(codeHash, digest(code))) {
            // Throwing here would roll the count back.
            await tx.run(sql`UPDATE sign_in_codes SET wrong_tries = wrong_tries + 1 WHERE id = ${id}`);
            return null;
        }
        const user = await findOrCreateUser(tx, email, fullName);
        await tx.run(sql`UPDATE sign_in_codes SET used = true WHERE id = ${id}`);
        return { token: await openSession(tx, user.id), user };
    });
    if (!session)
        throw invalid({ code: 'That code is not right. Check the newest e-mail from us.' }, 'wrong_code');
    return session;
}

export async function forgetOldSignIns({ db }) {
    await db.run(sql`DELETE FROM sign_in_codes WHERE created_at < now() - interval '1 day'`);
    await db.run(sql`DELETE FROM sessions WHERE ${SESSION_HAS_LAPSED}`);
}
