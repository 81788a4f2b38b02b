import { SetupError } from '../settings.js';

/** Shows a setup problem as its one line, without a stack trace. */
export async function runCommand(command) {
    try {
        await command();
    } catch (error) {
        if (!(error instanceof SetupError)) throw error;
        console.error(error.message);
        process.exit(1);
    }
}
