import { withConnection } from '@townpick/server/db/connection.js';
import { SetupError } from '@townpick/server/settings.js';

export const DEFAULT_DATABASE_URL = 'postgres://127.0.0.1:5432/townpick_dev';

const NO_SUCH_DATABASE = '3D000';

function createDatabase(databaseUrl) {
    const url = new URL(databaseUrl);
    const name = decodeURIComponent(url.pathname.slice(1));
    url.pathname = 'postgres';
    return withConnection(url.href, (client) =>
        client
            .query(`CREATE DATABASE ${client.escapeIdentifier(name)} TEMPLATE template0 ENCODING 'UTF8'`)
            .catch(({ message }) => {
                throw new SetupError(
                    `PostgreSQL would not create "${name}" (${message}). Give the role CREATEDB, or set DATABASE_URL to a database that it owns.`,
                );
            }),
    );
}

export const createDatabaseIfMissing = (databaseUrl) =>
    withConnection(databaseUrl, () => {}).catch((error) => {
        if (error.cause?.code !== NO_SUCH_DATABASE) throw error;
        return createDatabase(databaseUrl);
    });
