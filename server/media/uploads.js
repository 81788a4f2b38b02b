import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { LIMITS } from '@townpick/rules';
import { fileTypeFromFile } from 'file-type';
import { sql, valuesOf } from '../db/sql.js';
import { invalid, notFound, Refusal, tooLarge, wrongType } from '../http/errors.js';
import { enqueue } from '../jobs/queue.js';
import { LONGEST_SIDE, renderPicture } from './pictures.js';
import { cardPathOf } from './urls.js';
import { blankFilmingPlace } from './videos.js';

export const MEGABYTE = 1024 * 1024;

const PICTURE_TYPES = new Set(['image/jpeg', 'image/png', 'image/apng', 'image/webp']);
const VIDEO_ENDINGS = { 'video/mp4': 'mp4', 'video/x-m4v': 'mp4', 'video/quicktime': 'mov' };

async function checkPicture(file, mime, otherwise) {
    if (/^image\/hei[cf]/.test(mime))
        throw wrongType('HEIC pictures are not supported. Save it as JPEG and try again.');
    if (!PICTURE_TYPES.has(mime)) throw wrongType(otherwise);
    if ((await stat(file)).size > LIMITS.pictureMegabytes * MEGABYTE) {
        throw tooLarge(`A picture can be at most ${LIMITS.pictureMegabytes} MB.`);
    }
}

async function readVideo(file) {
    const bytes = await readFile(file);
    try {
        blankFilmingPlace(bytes);
    } catch (error) {
        throw error instanceof Refusal ? error : wrongType('This video is damaged. Try another one.');
    }
    return bytes;
}

/** `files` maps paths to contents. The first path is the one that the upload goes by. */
async function keep({ db, settings }, ownerId, kind, files) {
    const paths = Object.keys(files);
    const [path] = paths;
    await mkdir(join(settings.mediaDir, dirname(path)), { recursive: true });
    try {
        for (const [name, bytes] of Object.entries(files)) {
            await writeFile(join(settings.mediaDir, name), bytes, { flag: 'wx', flush: true });
        }
        return await db.one(
            sql`INSERT INTO uploads ${valuesOf({ path, ownerId, kind })} RETURNING path, kind`,
        );
    } catch (error) {
        // A file without a row would outlive its owner's account.
        await deleteFiles({ settings }, { paths });
        throw error;
    }
}

/** Stores the picture or video in `file`, judged by its content, to be served to anyone. */
export async function storeMedia(context, ownerId, file) {
    const { mime } = (await fileTypeFromFile(file)) ?? {};
    const path = `/media/${randomUUID()}.${VIDEO_ENDINGS[mime] ?? 'webp'}`;
    if (VIDEO_ENDINGS[mime]) return keep(context, ownerId, 'video', { [path]: await readVideo(file) });

    await checkPicture(file, mime, 'Use a JPEG, PNG or WebP picture, or an MP4 or MOV video.');
    return keep(context, ownerId, 'image', {
        [path]: await renderPicture(file, LONGEST_SIDE.full),
        [cardPathOf(path)]: await renderPicture(file, LONGEST_SIDE.card),
    });
}

export async function storeDocument(context, ownerId, file) {
    const { mime } = (await fileTypeFromFile(file)) ?? {};
    await checkPicture(file, mime, 'Use a photo of the document, as JPEG, PNG or WebP.');
    const picture = await renderPicture(file, LONGEST_SIDE.document);
    return keep(context, ownerId, 'document', { [`/documents/${randomUUID()}.webp`]: picture });
}

export async function checkMayReadDocument(db, user, path) {
    const document = await db.one(sql`SELECT owner_id FROM uploads WHERE path = ${path}`);
    const mayRead = document && (document.ownerId === user.id || user.role === 'admin');
    if (!mayRead) throw notFound('We could not find that document.');
}

/** The `{ path, kind }` of each address, which must be one of the owner's uploads of those kinds. */
export async function ownUploads(db, ownerId, urls, { field, kinds }) {
    const paths = urls.map((url) => /\/(media|documents)\/[\w.-]+$/.exec(url)?.[0]);
    const owned = await db.all(sql`
        SELECT path, kind FROM uploads WHERE owner_id = ${ownerId} AND path = ANY (${paths}) AND kind = ANY (${kinds})`);
    const uploads = paths.map((path) => owned.find((upload) => upload.path === path));
    if (uploads.includes(undefined))
        throw invalid({ [field]: `Use your own ${kinds.join(' or ')} uploads here.` });
    return uploads;
}

export async function ownPicturePath(db, ownerId, url, field) {
    return url && (await ownUploads(db, ownerId, [url], { field, kinds: ['image'] }))[0].path;
}

export const ownGallery = (db, ownerId, urls) =>
    urls && ownUploads(db, ownerId, urls, { field: 'media', kinds: ['image', 'video'] });

export async function forgetUploads(tx, ownerId) {
    const uploads = await tx.all(sql`DELETE FROM uploads WHERE owner_id = ${ownerId} RETURNING path`);
    await enqueue(
        tx,
        'deleteFiles',
        { paths: uploads.flatMap(({ path }) => [path, cardPathOf(path)]) },
        { urgent: true },
    );
}

export async function deleteFiles({ settings }, { paths }) {
    for (const path of paths) await rm(join(settings.mediaDir, path), { force: true });
}
