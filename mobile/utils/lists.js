export const toggled = (list, entry) =>
    list.includes(entry) ? list.filter((other) => other !== entry) : [...list, entry];

/** The list with the entry at `index` moved one place, by a `step` of -1 or 1. */
export function moved(list, index, step) {
    const reordered = [...list];
    reordered.splice(index + step, 0, ...reordered.splice(index, 1));
    return reordered;
}

export const isSame = (a, b) => JSON.stringify(a) === JSON.stringify(b);

const fold = (text) =>
    text
        .normalize('NFD')
        .replace(/[\u0300-\u036f]/g, '')
        .toLowerCase();

export const includesText = (text, typed) => fold(text).includes(fold(typed.trim()));

export const firstPictureOf = (media) => media.find(({ cardUrl }) => cardUrl)?.cardUrl;
