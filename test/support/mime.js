// Reads just as much of MIME as a mail with a text part and an HTML part needs.

const fromQuotedPrintable = (text) =>
    decodeURIComponent(text.replaceAll('=\r\n', '').replaceAll('%', '%25').replaceAll('=', '%'));

const fromBase64 = (text) => Buffer.from(text, 'base64').toString();

const DECODERS = { 'quoted-printable': fromQuotedPrintable, base64: fromBase64 };

const decodeWords = (header) =>
    header.replace(/=\?utf-8\?([bq])\?([^?]*)\?=(?:\s+(?==\?))?/gi, (word, encoding, text) =>
        /b/i.test(encoding) ? fromBase64(text) : fromQuotedPrintable(text.replaceAll('_', ' ')),
    );

function readPart(source) {
    const [, head, body] = /^(.*?)\r\n\r\n(.*)$/s.exec(source.trimStart());
    const lines = head.replace(/\r\n(?=\s)/g, '').matchAll(/^([\w-]+):\s*(.*)$/gm);
    const headers = Object.fromEntries(Array.from(lines, ([, name, value]) => [name.toLowerCase(), value]));
    const decode = DECODERS[headers['content-transfer-encoding']] ?? String;
    return { headers, body: decode(body) };
}

/** A raw message as a mail app would show it. */
export function readMessage(source) {
    const { headers, body } = readPart(source);
    const [, boundary] = /boundary="(.*)"/.exec(headers['content-type']);
    const parts = body.split(`--${boundary}`).slice(1, -1);
    const [text, html] = parts.map((part) => readPart(part).body.replaceAll('\r\n', '\n'));
    return { headers, subject: decodeWords(headers.subject), text, html };
}
