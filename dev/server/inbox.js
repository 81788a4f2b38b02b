import { createServer } from 'node:http';
import escape from 'escape-html';

const MAILS_KEPT = 50;

const mailHtml = ({ to, subject, text, sentAt }) =>
    `<article><small>${sentAt.toLocaleTimeString()} · to ${escape(to)}</small><h2>${escape(subject)}</h2><p>${escape(text)}</p></article>`;

const pageHtml = (mails) => `<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width"><meta http-equiv="refresh" content="5"><title>Townpick test inbox</title>
<style>
body { max-width: 560px; margin: 32px auto; padding: 0 16px; background: #F8FAFC; color: #0F172A; font: 15px/1.5 system-ui }
h1 { color: #0066E6 } h2 { margin: 4px 0; font-size: 18px } small { color: #5B6B82 } p { margin: 0; white-space: pre-wrap }
article { margin: 12px 0; padding: 16px; background: #FFF; border: 1px solid #E2E8F0; border-radius: 16px }
</style>
<h1>Test inbox</h1>${mails.map(mailHtml).join('') || '<p>No mail yet. Ask for a sign-in code in the app.</p>'}</html>`;

/** A `mail` service that sends nothing. It prints each mail, and shows it on a page on loopback. */
export function startInbox(port) {
    let mails = [];
    createServer((request, response) =>
        response.setHeader('content-type', 'text/html').end(pageHtml(mails)),
    ).listen(port, '127.0.0.1');
    return {
        async send(mail) {
            mails = [{ ...mail, sentAt: new Date() }, ...mails].slice(0, MAILS_KEPT);
            console.log(`Mail to ${mail.to}: ${mail.subject}`);
        },
    };
}
