import { captureException, captureMessage, init } from '@sentry/react-native';

// Sentry takes any line of an error's message that holds a web address for a frame, but one with no column.
const withoutMessage = ({ type, mechanism, stacktrace }) => ({
    type,
    mechanism,
    stacktrace: stacktrace && { frames: stacktrace.frames.filter((frame) => frame.colno !== undefined) },
});

/**
 * Keeps what broke, where in the code, and on what kind of phone. Fields are listed rather than
 * filtered, and an error's message is dropped, because any text can quote what a person typed.
 */
function withoutPersonalData(event) {
    const { event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta } = event;
    const { os, device } = event.contexts ?? {};
    return {
        ...{ event_id, timestamp, level, platform, release, dist, environment, sdk, debug_meta },
        contexts: { os, device: { model: device?.model } },
        // Thrown text is also the event's message. Only a message without an exception is our own.
        ...(event.exception
            ? { exception: { values: event.exception.values.map(withoutMessage) } }
            : { message: event.message }),
    };
}

const SETTINGS = {
    sendDefaultPii: false,
    beforeSend: withoutPersonalData,
    // Breadcrumbs hold addresses with search text and positions, and the labels of what was tapped.
    maxBreadcrumbs: 0,
    // A native crash skips `beforeSend`, and on iOS its report quotes text found in memory.
    enableNativeCrashHandling: false,
    // A session would name the installation on every launch, whether or not anything failed.
    enableAutoSessionTracking: false,
    // Every failed call is reported from one line, so a stack would make them all one issue.
    attachStacktrace: false,
};

/** Without a DSN, Sentry is never started and both calls do nothing. */
export function createCrashReports(dsn) {
    if (dsn) init({ dsn, ...SETTINGS });
    return {
        reportCrash: (error) => captureException(error),
        reportFailedCall: ({ call, status, code }) =>
            captureMessage(`${call} failed: ${status ?? code}`, 'warning'),
    };
}
