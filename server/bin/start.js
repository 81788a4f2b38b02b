import { startServer } from '../index.js';
import { runCommand } from './runCommand.js';
import { serveUntilStopped } from './serveUntilStopped.js';

await runCommand(async () => serveUntilStopped(await startServer()));
