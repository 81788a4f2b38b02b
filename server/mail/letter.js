import escape from 'escape-html';

const lines = (text) => escape(text).replaceAll('\n', '<br>');

const paragraphHtml = (text) => `<p style="margin:0 0 14px">${lines(text)}</p>`;

const factHtml = ([label, value]) => `<tr>
<td style="padding:6px 16px 6px 0;color:#5B6B82;vertical-align:top">${escape(label)}</td>
<td style="padding:6px 0;font-weight:600">${lines(value)}</td>
</tr>`;

/**
 * Lays a mail out as text and as HTML. Every part is plain text, and is escaped here.
 * `facts` maps a label to a value, and those without a value are left out.
 */
export function letter({ to, subject, paragraphs, facts = {} }) {
    const title = subject.replace(/\s+/g, ' ');
    const rows = Object.entries(facts).filter(([, value]) => value);
    const factLines = rows.map(([label, value]) => `${label}: ${value}`).join('\n');
    return {
        to,
        // A mail app would decode what follows "=?" into text that no admin has seen.
        subject: title.replaceAll('=?', '= ?'),
        text: [...paragraphs, factLines, 'Townpick'].filter(Boolean).join('\n\n'),
        html: `<!doctype html>
<html lang="en"><body style="margin:0;padding:24px 12px;background:#F8FAFC;color:#0F172A;font:15px/1.5 Poppins,Helvetica,Arial,sans-serif">
<div style="max-width:520px;margin:auto;background:#FFF;border:1px solid #E2E8F0;border-radius:16px;overflow:hidden">
<div style="padding:16px 24px;background:#0066E6;color:#FFF;font-size:20px;font-weight:700">Townpick</div>
<div style="padding:24px">
<h1 style="margin:0 0 14px;font-size:19px">${escape(title)}</h1>
${paragraphs.map(paragraphHtml).join('\n')}
<table role="presentation" style="border-collapse:collapse">${rows.map(factHtml).join('')}</table>
</div></div></body></html>`,
    };
}
