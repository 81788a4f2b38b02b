import { defineConfig } from '@playwright/test';
import which from 'which';

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const executablePath =
    process.env.CHROMIUM_PATH ||
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');

export default defineConfig({
    globalSetup: './support/exportApp.js',
    outputDir: '../.output/e2e',
    fullyParallel: true,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        timezoneId: 'Europe/Lisbon',
        actionTimeout: 15_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath },
    },
});
