// The database keeps paths such as /media/ID.webp. A picture's card size lies beside it.

export const cardPathOf = (path) => path.replace('.webp', '.card.webp');

export const fullUrl = ({ publicUrl }, path) => (path ? publicUrl + path : null);

export const cardUrl = (settings, path) => (path ? fullUrl(settings, cardPathOf(path)) : null);

export const presentUpload = (settings, { path, kind }) => ({
    url: fullUrl(settings, path),
    cardUrl: kind === 'image' ? cardUrl(settings, path) : null,
    kind,
});

export const presentGallery = (settings, media) =>
    media.map((item, order) => ({ ...presentUpload(settings, item), order }));
