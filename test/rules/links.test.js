import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseWebLink, readSocialLink, readWebsite } from '@townpick/rules';

const SPELLINGS = [
    [
        'instagram',
        'https://www.instagram.com/corner_bakery',
        [
            '@corner_bakery',
            'corner_bakery',
            'instagram.com/corner_bakery',
            'Instagram.com/@corner_bakery',
            ' \u200e＠corner_bakery ',
            'http://www.instagram.com/corner_bakery/?igsh=MWx5&utm_source=qr',
        ],
    ],
    ['instagram', 'https://www.instagram.com/corner.bakery', ['corner.bakery', '@corner.bakery']],
    [
        'tiktok',
        'https://www.tiktok.com/@corner_bakery',
        ['@corner_bakery', 'tiktok.com/corner_bakery', 'tiktok.com/@corner_bakery?_t=8k'],
    ],
    ['tiktok', 'https://vm.tiktok.com/ZM2x/', ['vm.tiktok.com/ZM2x/']],
    [
        'facebook',
        'https://www.facebook.com/cornerbakery',
        ['cornerbakery', 'm.facebook.com/cornerbakery#about'],
    ],
    [
        'facebook',
        'https://www.facebook.com/profile.php?id=1000123',
        ['facebook.com/profile.php?ref=share&id=1000123'],
    ],
    ['facebook', 'https://www.facebook.com/people/Corner/1000123/', ['facebook.com/people/Corner/1000123/']],
];

for (const [network, value, spellings] of SPELLINGS) {
    test(`each way to type ${value} gives that address`, () => {
        for (const typed of [value, ...spellings])
            assert.deepEqual(readSocialLink(typed, network), { value }, typed);
    });
}

test('a social link must be a page on its own network', () => {
    const others = [
        '',
        '@',
        'corner bakery',
        'instagram.com',
        'www.corner.example',
        'facebook.com/cornerbakery',
        'notinstagram.com/corner',
        'instagram.com.other.example/corner',
        'https://instagram.com@other.example/corner',
        'instagram://user?username=corner',
    ];
    for (const typed of others)
        assert.match(readSocialLink(typed, 'instagram').error ?? '', /Instagram/, typed);
});

test("a network's redirect page cannot lead shoppers elsewhere", () => {
    assert.doesNotMatch(
        readSocialLink('l.facebook.com/l.php?u=https://other.example', 'facebook').value,
        /other/,
    );
});

test('a website may leave out its scheme', () => {
    const addresses = {
        'corner.example': 'https://corner.example/',
        ' WWW.Corner.Example/Menu?day=1 ': 'https://www.corner.example/Menu?day=1',
        'corner.example:8443/menu': 'https://corner.example:8443/menu',
        'Http://corner.example': 'http://corner.example/',
        'pão.example': 'https://xn--po-sia.example/',
    };
    for (const [typed, value] of Object.entries(addresses)) assert.deepEqual(readWebsite(typed), { value });
});

test('what is not a web address is refused with an example', () => {
    const others = [
        'corner',
        'corner bakery.example',
        'www.corner,example',
        '@corner.bakery',
        'hello@corner.example',
        `corner.example/${'a'.repeat(500)}`,
    ];
    for (const typed of others) assert.match(readWebsite(typed).error ?? '', /like example\.com/, typed);
});

test('only http and https links open', () => {
    assert.equal(parseWebLink('http://corner.example/menu').pathname, '/menu');
    for (const address of [
        'javascript:alert(1)',
        'ftp://corner.example',
        'tel:+351210000100',
        'data:text/html,a.b',
        null,
    ]) {
        assert.equal(parseWebLink(address), null);
        assert.ok(readWebsite(address).error);
    }
});
