import { readdir } from 'node:fs/promises';
import sharp from 'sharp';
import { ok } from './client.js';

export const MEGABYTE = 1024 * 1024;

/** A plain picture, as a sharp pipeline to choose a format on. */
export const canvas = (width = 24, height = 16, background = 'teal') =>
    sharp({ create: { width, height, channels: 3, background } });

export function sendFile(client, path, bytes, { field = 'file', name = 'upload', type } = {}) {
    const form = new FormData();
    form.append(field, new Blob([bytes], { type }), name);
    return client.post(path, form);
}

const uploadTo = (path) => async (client) =>
    (await ok(sendFile(client, path, await canvas().jpeg().toBuffer()))).url;

export const uploadPicture = uploadTo('/media');
export const uploadDocument = uploadTo('/documents');

export const storedFiles = ({ MEDIA_DIR }) => readdir(MEDIA_DIR, { recursive: true });
