import { LIMITS } from '@townpick/rules';
import sharp from 'sharp';
import { tooLarge, wrongType } from '../http/errors.js';

// Each upload is read once, so a cache would only hold memory.
sharp.cache(false);

export const LONGEST_SIDE = { card: 640, full: 1600, document: 2400 };

const damaged = () => Promise.reject(wrongType('This picture is damaged. Try another one.'));

/** The picture as WebP: upright, no longer than `longestSide`, and with no metadata. */
export async function renderPicture(file, longestSide) {
    // Phones write JPEGs with harmless flaws, which sharp refuses by default.
    const picture = sharp(file, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
    const { width, height } = await picture.metadata().catch(damaged);
    if (width * height > LIMITS.pictureMegapixels * 1e6) {
        throw tooLarge(`A picture can have at most ${LIMITS.pictureMegapixels} megapixels.`);
    }
    return picture
        .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
        .webp({ quality: 82, effort: 2 })
        .toBuffer()
        .catch(damaged);
}
