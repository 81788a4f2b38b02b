import { LIMITS } from './limits.js';
import { toPlainCharacters } from './text.js';

export const SOCIAL_NETWORKS = {
    facebook: {
        name: 'Facebook',
        hosts: ['facebook.com', 'fb.com', 'fb.me'],
        profiles: 'https://www.facebook.com/',
    },
    instagram: { name: 'Instagram', hosts: ['instagram.com'], profiles: 'https://www.instagram.com/' },
    tiktok: { name: 'TikTok', hosts: ['tiktok.com'], profiles: 'https://www.tiktok.com/@' },
};

const HAS_SCHEME = /^[a-z][a-z\d+.-]*:(?!\d+(\/|$))/i;
const HOST_NAME = /^[\p{L}\p{M}\p{N}._-]+$/u;
const HANDLE = /^(?!www\.)@?([\p{L}\p{N}_][\p{L}\p{N}._-]*)$/iu;

/** The address as a URL if it is a plain http or https link, which is all that the app opens. */
export function parseWebLink(address) {
    try {
        const url = new URL(address);
        const isPlain =
            /^https?:$/.test(url.protocol) &&
            /[^.]\.[^.]/.test(url.hostname) &&
            !url.username &&
            !url.password;
        return isPlain && url.href.length <= LIMITS.link ? url : null;
    } catch {
        return null;
    }
}

function parseTypedLink(text) {
    const url = parseWebLink(HAS_SCHEME.test(text) ? text : `https://${text}`);
    // URL would take "@corner.bakery" and "www.example,com" for hosts.
    return url && !text.startsWith('@') && HOST_NAME.test(url.hostname) ? url : null;
}

export function readWebsite(typed) {
    const url = parseTypedLink(toPlainCharacters(typed));
    return url ? { value: url.href } : { error: 'Enter a web address like example.com.' };
}

/** One address for each page, without the tracking that a share button adds. Only `id` names a page. */
function tidyLink({ hostname, pathname, search }, { hosts: [site], profiles }) {
    const isSite = hostname.replace(/^(www|m|web)\./, '') === site;
    if (!isSite) return `https://${hostname}${pathname}`;
    const handle = HANDLE.exec(pathname.replace(/^\/|\/$/g, ''))?.[1];
    const page = handle ? profiles + handle : `https://www.${site}${pathname}`;
    const id = /[?&](id=\d+)/.exec(search)?.[1];
    return id ? `${page}?${id}` : page;
}

export function readSocialLink(typed, network) {
    const { name, hosts, profiles } = SOCIAL_NETWORKS[network];
    const text = toPlainCharacters(typed);
    const isOnNetwork = (url) => url && hosts.some((host) => `.${url.hostname}`.endsWith(`.${host}`));
    const handle = HANDLE.exec(text)?.[1];
    const url = [parseTypedLink(text), handle && parseWebLink(profiles + handle)].find(isOnNetwork);
    if (!url || url.pathname === '/')
        return { error: `Enter your ${name} name, or a link to your page there.` };
    return { value: tidyLink(url, { hosts, profiles }) };
}
