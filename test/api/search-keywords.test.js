import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { refused } from '../support/client.js';
import { everyItem, titlesOf } from '../support/lookups.js';
import { startTownpick } from '../support/townpick.js';

const { given, guest, stop } = await startTownpick();
after(stop);

/** Publishes offers, or bare titles, in a city of their own. Gives a search for titles there. */
async function searchAmong(...offers) {
    const { id: cityId } = await given.city();
    for (const offer of offers)
        await given.product({ cityId, description: '', ...(offer.title ? offer : { title: offer }) });
    return async (q) => titlesOf(await everyItem(guest, '/offers', { q, cityId }));
}

/** Each title is found, alone, by each of its keywords. */
async function assertFoundBy(keywordsByTitle) {
    const search = await searchAmong(...Object.keys(keywordsByTitle));
    for (const [title, keywords] of Object.entries(keywordsByTitle)) {
        for (const keyword of keywords) assert.deepEqual(await search(keyword), [title], keyword);
    }
}

test('matches rank by title, vendor name, category and then description, however wordy', async () => {
    const wordy = [...'abcdefghijklmnopqrstuvwxyz'].map((letter) => `pottery pottery${letter}`).join(' ');
    const offers = [
        { title: 'Pottery class' },
        { title: 'By vendor', vendor: await given.vendor({ name: 'Alfama Pottery' }) },
        { title: 'By category', categoryId: (await given.category({ name: 'Pottery' })).id },
        { title: 'By description', description: wordy },
    ];
    const search = await searchAmong(...offers, 'Something else');
    assert.deepEqual(await search('pottery'), titlesOf(offers));
});

test('every word must match, in any order and any field', async () => {
    const search = await searchAmong({ title: 'Kayak tour', description: 'At sunset' }, 'Kayak hire');
    assert.deepEqual(await search('  sunset   ventomar kayak '), ['Kayak tour']);
});

test('case, accents and stroked letters are ignored', () =>
    assertFoundBy({
        'Crème brûlée': ['creme', 'CRÈME', 'cre\u0300me', 'ｃｒｅｍｅ'],
        'Cafe do Largo': ['café'],
        Smørrebrød: ['smorrebrod'],
        'Łódź by night': ['lodz', 'ŁÓ'],
        'Đà Nẵng noodles': ['da nang'],
        'Ǥiǥa Ƶoƶo': ['giga zozo'],
        Fußbäder: ['fussbader'],
        'İzmir kahvaltısı': ['IZMIR', 'kahvaltisi'],
    }));

test('the shape of a quote is ignored', () =>
    assertFoundBy({
        'Joe’s diner': ["joe's", 'joe’s', 'joe´s', 'joes', 'joe', "joe'"],
        "L'Atelier “Bleu”": ['l’atelier', 'atelier', '"bleu"', '«bleu»'],
        'Oʻahu Hawaiʻi bowl': ["o'ahu hawai'i", 'oahu hawaii'],
    }));

test('a title is found at every stage of being typed', async () => {
    const title = "Chef's e-bike tour, 50% off (2.5 h)";
    const search = await searchAmong(title, 'Pottery');
    for (let length = 2; length <= title.length; length++)
        assert.deepEqual(await search(title.slice(0, length)), [title], title.slice(0, length));
});

test('search works in every script, including those without spaces', () =>
    assertFoundBy({
        'Тайский МАССАЖ': ['массаж', 'ТАЙС'],
        'Ελληνικός καφές': ['ΚΑΦΕΣ', 'ελλην'],
        'قَهْوَة عربـــية': ['قهوة', 'عربي'],
        שַׁקְשׁוּקָה: ['שקשוקה'],
        'योग कक्षा': ['कक्षा'],
        北京烤鸭套餐: ['烤鸭', '鸭', '餐', '北京烤鸭'],
        東京ラーメンbar: ['ラーメン', 'ﾗｰﾒﾝ', 'bar'],
        นวดแผนไทย: ['แผนไทย', 'นวด'],
        전주비빔밥: ['비빔밥'],
    }));

test('one typo in a title word is forgiven', () =>
    assertFoundBy({
        'Hot stone massage': ['masage', 'masssage', 'massoge', 'masasge', 'nassage', 'stone masage'],
        'Yoga class': ['yga', 'yogga'],
    }));

test('a typo is not forgiven twice, outside a title, or when something matches exactly', async () => {
    const search = await searchAmong('Massage', 'Message in a bottle', {
        title: 'Spa',
        description: 'Massage',
    });
    assert.deepEqual(await search('masagge'), []);
    assert.deepEqual(await search('masage'), ['Massage']);
    assert.deepEqual(await search('message'), ['Message in a bottle']);
});

test('punctuation is part of what is asked for', () =>
    assertFoundBy({
        '50% off boots': ['50%'],
        '500 g of coffee': ['500'],
        'C++ for beginners': ['c++'],
        'B&B weekend': ['b&b'],
    }));

test('punctuation is never syntax', async () => {
    const search = await searchAmong('Kayak tour', 'Pottery class');
    for (const keyword of ['%%', '__', '.*', '\\\\', "''", '!(', 'kayak | pottery', "' OR 1=1 --"])
        assert.deepEqual(await search(keyword), [], keyword);
    for (const keyword of ['!kayak', '-kayak', '(kayak', 'kayak:*', 'kayak & tour', 'kayak\\'])
        assert.deepEqual(await search(keyword), ['Kayak tour'], keyword);
});

test('a blank keyword lists by the filters, and one letter is too few', async () => {
    const search = await searchAmong('Kayak tour');
    assert.deepEqual(await search(' '), ['Kayak tour']);
    assert.match((await refused(guest.get('/offers?q=k'), 400)).fields.q, /at least 2/);
});
