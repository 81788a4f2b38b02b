import { startServer } from '../index.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
    const { close } = await startServer();
    await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
    await close();
});
