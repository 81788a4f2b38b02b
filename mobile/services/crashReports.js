import { captureException, captureMessage, init } from '@sentry/react-native';

/**
 * Keeps what broke, where in the code, and on what kind of phone. Fields are listed rather than
 * filtered, and an error's message is dropped, because any text can quote what a person typed.
 */
function withoutPersonalData(event) {
    const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, message } =
        event;
    const { os, device } = event.contexts ?? {};
    return {
        ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta, message },
        contexts: { os, device: { model: device?.model } },
        exception: event.exception && {
            values: event.exception.values.map(({ type, stacktrace, mechanism }) => ({
                type,
                stacktrace,
                mechanism,
            })),
        },
    };
}

/** Without a DSN, Sentry is never started and both calls do nothing. */
export function createCrashReports(dsn) {
    if (dsn) {
        // Breadcrumbs hold addresses with search text and positions, and the labels of what was tapped.
        init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0, beforeSend: withoutPersonalData });
    }
    return {
        reportCrash: (error) => captureException(error),
        reportFailedCall: ({ call, status, code }) =>
            captureMessage(`${call} failed: ${status ?? code}`, 'warning'),
    };
}
