import multipart from '@fastify/multipart';
import serveStatic from '@fastify/static';
import { LIMITS } from '@townpick/rules';
import { z } from 'zod';
import { allow, limitedTo } from '../http/access.js';
import { invalid, tooLarge } from '../http/errors.js';
import * as output from '../http/output.js';
import { checkMayReadDocument, MEGABYTE, storeDocument, storeMedia } from './uploads.js';
import { presentUpload } from './urls.js';

const LARGEST_FILE = LIMITS.videoMegabytes * MEGABYTE;

const byFile = z.object({ file: z.string().regex(/^[\w-]+(\.\w+){1,2}$/, 'That is not a file name.') });
const upload = z.object({ url: output.url, cardUrl: output.url.nullable(), kind: z.string() });

const overTheLimit = () =>
    tooLarge(
        `A picture can be at most ${LIMITS.pictureMegabytes} MB, and a video ${LIMITS.videoMegabytes} MB.`,
    );
const noFile = () => invalid({ file: 'Send one file, in the multipart field "file".' });

/** Saves the sent file to a temporary one, which is removed once the reply has gone. */
async function receiveFile(request) {
    if (!request.isMultipart()) throw noFile();
    if (request.headers['content-length'] > LARGEST_FILE + MEGABYTE) throw overTheLimit();
    const { files } = await request.saveRequestFiles().catch((error) => {
        if (error.syscall) throw error;
        throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? overTheLimit() : noFile();
    });
    if (files[0]?.fieldname !== 'file') throw noFile();
    return files[0].filepath;
}

export async function mediaRoutes(app, context) {
    const { db, settings } = context;
    await app.register(multipart, {
        limits: { fileSize: LARGEST_FILE, files: 1, parts: 10, fieldSize: 1024 },
    });
    await app.register(serveStatic, { serve: false });

    const uploadRoute = (summary, store) => ({
        config: { ...allow.vendorOrAdmin, ...limitedTo(1 / 10, settings) },
        schema: { summary, description: 'Multipart, with one field: `file`.', response: { 201: upload } },
        handler: async (request) =>
            presentUpload(settings, await store(context, request.user.id, await receiveFile(request))),
    });
    app.post('/media', uploadRoute('Upload a picture or a video', storeMedia));
    app.post('/documents', uploadRoute('Upload a photo of a private document', storeDocument));

    app.get('/media/:file', {
        // One screen loads dozens of pictures, which must not use up the limit for calls.
        config: { ...allow.anyone, rateLimit: false },
        schema: { summary: 'A picture or a video', params: byFile },
        handler: ({ params }, reply) =>
            reply.sendFile(`media/${params.file}`, settings.mediaDir, { immutable: true, maxAge: '1y' }),
    });

    app.get('/documents/:file', {
        config: allow.signedIn,
        schema: { summary: 'A document, for its owner or an admin', params: byFile },
        handler: async ({ user, params }, reply) => {
            const path = `/documents/${params.file}`;
            await checkMayReadDocument(db, user, path);
            return reply
                .header('cache-control', 'private, no-store')
                .sendFile(path, settings.mediaDir, { cacheControl: false });
        },
    });
}
