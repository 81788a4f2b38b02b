import { join } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const SCREENSHOTS = join(import.meta.dirname, '../../.output/screens');
const WIDTHS = (process.env.SCREENSHOT_WIDTHS ?? '').split(',').filter(Boolean).map(Number);

/** The app as a person uses it. A name given as text must match whole. */
export function createPhone(page, { mailbox }) {
    const errors = [];
    const expectedErrors = [];
    page.on('pageerror', (error) => errors.push(error.stack || error.message));
    page.on(
        'console',
        (message) => message.type() === 'error' && errors.push(`${message.text()} ${message.location().url}`),
    );

    const control =
        (role) =>
        (name, within = page) =>
            within.getByRole(role, { name, exact: true });
    const button = control('button');
    const text = (content, within = page) =>
        within.getByText(content, { exact: true }).filter({ visible: true });
    const field = control('textbox');

    const phone = {
        page,
        button,
        text,
        field,
        group: control('group'),
        radio: control('radio'),
        open: (path = '/') => page.goto(path),
        tap: (name, within) => button(name, within).first().click(),
        tab: (name) => control('tab')(name).click(),
        choose: (name, within) => control('radio')(name, within).click(),
        type: (label, typed) => field(label).fill(typed),
        sees: (content) => expect(text(content).first()).toBeVisible(),
        seesNo: (content) => expect(text(content)).toHaveCount(0),

        async tick(...names) {
            for (const name of names) await control('checkbox')(name).click();
        },

        async select(label, option) {
            await phone.tap(new RegExp(`^${label}:`));
            await phone.choose(option);
        },

        async upload(buttonName, files) {
            const [chooser] = await Promise.all([page.waitForEvent('filechooser'), phone.tap(buttonName)]);
            await chooser.setFiles(files);
        },

        /** From the sign-in screen. A `fullName` signs up. */
        async enterCode(email, fullName) {
            await phone.type('E-mail', email);
            await phone.tap('Send code');
            await phone.sees('Check your inbox');
            await phone.type('Code', await mailbox.codeFor(email.trim().toLowerCase()));
            await phone.tap('Sign in');
            if (fullName) {
                phone.expectFailedRequest(/400.*auth\/token/);
                await phone.type('Full name', fullName);
                await phone.tap('Create account');
            }
            await phone.seesNo('Or create an account');
        },

        async signIn(email, fullName) {
            await phone.open('/account');
            await phone.tap('Sign in or sign up');
            await phone.enterCode(email, fullName);
            await phone.sees('Saved addresses');
        },

        /** Chromium logs each failed request as an error, so a test names those that it means to cause. */
        expectFailedRequest: (pattern) =>
            expectedErrors.push(new RegExp(`^Failed to load resource.*(${pattern.source})`)),
        unexpectedErrors: () =>
            errors.filter((error) => !expectedErrors.some((pattern) => pattern.test(error))),

        /** Fails on a serious accessibility finding. With SCREENSHOT_WIDTHS set, also saves a picture at each width. */
        async inspect(name, { loading = false } = {}) {
            if (!loading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
            const { violations } = await new AxeBuilder({ page })
                .setLegacyMode()
                .options({ resultTypes: ['violations'] })
                .analyze();
            const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
            expect
                .soft(
                    serious.map(
                        ({ id, nodes }) => `${name}: ${id}: ${nodes[0].failureSummary} ${nodes[0].html}`,
                    ),
                )
                .toEqual([]);

            const viewport = page.viewportSize();
            for (const width of WIDTHS) {
                await page.setViewportSize({ ...viewport, width });
                await page.waitForTimeout(500);
                await page.screenshot({ path: join(SCREENSHOTS, String(width), `${name}.png`) });
            }
            await page.setViewportSize(viewport);
        },
    };
    return phone;
}
