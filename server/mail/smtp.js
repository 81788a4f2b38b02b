import nodemailer from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createSmtpMail({ smtpUrl, mailFrom }) {
    const transport = nodemailer.createTransport(
        {
            url: smtpUrl,
            pool: true,
            connectionTimeout: TIMEOUT_MS,
            greetingTimeout: TIMEOUT_MS,
            socketTimeout: TIMEOUT_MS,
        },
        { from: mailFrom },
    );
    return { send: (message) => transport.sendMail(message), close: () => transport.close() };
}
