// A phone has Expo's URL, which is smaller than the one that these rules meet on the server.
import { readSocialLink, readWebsite } from '@townpick/rules';

test.each([
    ['Tide.Example/Menu', 'https://tide.example/Menu'],
    ['HTTP://tide.example:8080', 'http://tide.example:8080/'],
    ['bücher.example', 'https://bücher.example/'],
])('the website %s is read', (typed, value) => {
    expect(readWebsite(typed)).toEqual({ value });
});

test.each(['javascript:alert(1)', 'tide spa.example', 'www.tide,example', 'https://me:secret@tide.example'])(
    '%s is no website',
    (typed) => {
        expect(readWebsite(typed)).toHaveProperty('error');
    },
);

test.each(['@tide_spa', 'Instagram.com/tide_spa/?igsh=abc'])('%s is an Instagram page', (typed) => {
    expect(readSocialLink(typed, 'instagram')).toEqual({ value: 'https://www.instagram.com/tide_spa' });
});
