import { act } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';
import { createMemoryApi } from './memoryApi';
import { massage, picture } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';
import { letPass } from './support/time';
import { newestPlayer } from './support/video';

const MEDIA = [
    { url: 'https://api.townpick.example/media/spa.mp4', cardUrl: null, kind: 'video', order: 0 },
    { ...picture, order: 1 },
];

let player;

beforeEach(async () => {
    AppState.addEventListener.mockImplementation((event, listener) =>
        DeviceEventEmitter.addListener(`app ${event}`, listener),
    );
    const server = createMemoryApi();
    server.answer('catalog.getOffer', { ...massage, media: MEDIA });
    await openApp({ server, at: `offers/${massage.id}` });
    await see('1 / 2');
    player = newestPlayer();
});

async function leaveAppAndReturn() {
    player.pause();
    for (const state of ['background', 'active']) act(() => DeviceEventEmitter.emit('app change', state));
    await letPass(0);
}

test("a video plays muted beside the shopper's music, and the gallery moves on at its end", async () => {
    act(() => player.become('readyToPlay'));
    expect(player).toMatchObject({ playing: true, muted: true, audioMixingMode: 'auto' });

    await letPass(20_000);
    await see('1 / 2');

    act(() => player.emit('playToEnd'));
    await see('2 / 2');
});

test('a video resumes when the app returns, unless the shopper had paused it', async () => {
    act(() => player.become('readyToPlay'));
    await leaveAppAndReturn();
    expect(player.playing).toBe(true);

    await tap('Pause the gallery');
    expect(player.playing).toBe(false);
    await leaveAppAndReturn();
    expect(player.playing).toBe(false);
});

test('a video that fails to load is skipped', async () => {
    act(() => player.become('error'));
    await letPass(2000);

    await see('2 / 2');
    expect(player.playing).toBe(false);
});
