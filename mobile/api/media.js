import { TIMEOUT_MS } from './client';

/** A large file may take minutes, so an upload times out only when it stops making progress. */
async function upload(client, address, file, onProgress) {
    const stalled = new AbortController();
    const watch = () => setTimeout(() => stalled.abort(), TIMEOUT_MS);
    let watchdog = watch();
    const body = new FormData();
    body.append('file', file);
    try {
        return await client.postForm(address, body, {
            signal: stalled.signal,
            onUploadProgress({ progress = 0 }) {
                clearTimeout(watchdog);
                watchdog = watch();
                onProgress(progress);
            },
        });
    } finally {
        clearTimeout(watchdog);
    }
}

export const mediaCalls = (client) => ({
    uploadMedia: (file, onProgress) => upload(client, '/media', file, onProgress),
    uploadDocument: (file, onProgress) => upload(client, '/documents', file, onProgress),
});
