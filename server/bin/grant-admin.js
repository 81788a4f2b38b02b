import { readEmail } from '@townpick/rules';
import { grantAdmin } from '../accounts/users.js';
import { openDatabase } from '../db/database.js';
import { migrate } from '../db/migrate.js';
import { readDatabaseUrl, SetupError } from '../settings.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
    const { value: email } = readEmail(process.argv[2]);
    if (!email) throw new SetupError('Give an e-mail address: npm run grant-admin -- name@example.com');
    const databaseUrl = readDatabaseUrl(process.env);
    await migrate(databaseUrl);

    const db = openDatabase(databaseUrl);
    const admin = await grantAdmin(db, email).finally(db.close);
    if (!admin)
        throw new SetupError(`${email} is a vendor's account and cannot be an admin. Use another address.`);
    console.log(`${email} is now an admin.`);
});
