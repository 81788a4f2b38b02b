/** Waits for Ctrl-C or SIGTERM, and then lets the server finish what it has started. */
export async function serveUntilStopped(server) {
    await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
    await server.close();
}
