import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_CODE = ['mobile/**/*.js', 'dev/index.js', 'dev/app/**/*.js', 'test/app/**/*.js'];

const workspaces = (...names) => ({
    regex: `^(@townpick/|(\\.\\./)+)(${names.join('|')})(/|$)`,
    message: 'Imports run one way: dev, test and bench → mobile and server → rules.',
});
const TOOLING = ['dev', 'test', 'bench'];
const OUTSIDE_APP = [
    workspaces(...TOOLING, 'server'),
    { regex: '^zod', message: 'Zod stays on the server.' },
];
const HTTP_CLIENT = { regex: '^axios$', message: 'Only api/ talks to the server.' };
const SERVER_DATA = {
    regex: '^(\\.\\./)+api(/|$)|^@tanstack/',
    message: 'A screen calls a hook, and a hook calls the API.',
};

const border = (files, ...patterns) => ({
    files,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default defineConfig([
    globalIgnores(['**/.expo', '**/dist', 'test/.output', 'mobile/ios', 'mobile/android']),
    js.configs.recommended,
    { ignores: APP_CODE, languageOptions: { globals: globals.node } },
    { files: APP_CODE, extends: [expo] },
    { files: ['**/*.config.js'], languageOptions: { globals: globals.node } },
    { files: ['test/app/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
    { files: ['test/e2e/**'], languageOptions: { globals: globals.browser } },
    {
        rules: {
            eqeqeq: 'error',
            'prefer-const': 'error',
            'no-nested-ternary': 'error',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },

    border(['rules/**/*.js'], workspaces(...TOOLING, 'mobile', 'server')),
    border(['server/**/*.js'], workspaces(...TOOLING, 'mobile')),
    border(['mobile/**/*.js'], ...OUTSIDE_APP, HTTP_CLIENT),
    border(['mobile/api/**/*.js'], ...OUTSIDE_APP),
    border(['mobile/app/*/**/*.js', 'mobile/components/**/*.js'], ...OUTSIDE_APP, HTTP_CLIENT, SERVER_DATA),
]);
