import { randomUUID } from 'node:crypto';
import { withConnection } from '@townpick/server/db/connection.js';

/** DATABASE_URL only says which server and role to use. Its own database is never touched. */
function urlOf(database) {
    const url = new URL(process.env.DATABASE_URL || 'postgres://127.0.0.1:5432');
    url.pathname = database;
    return url.href;
}

const administer = (statement) => withConnection(urlOf('postgres'), (client) => client.query(statement));

export async function createScratchDatabase() {
    const name = `townpick_test_${randomUUID().replaceAll('-', '')}`;
    // The C locale knows nothing of accents or case beyond ASCII, so tests show that we do not need it to.
    await administer(`CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'`);
    return { name, url: urlOf(name), drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`) };
}
