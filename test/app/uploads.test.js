import { act, screen } from '@testing-library/react-native';
import { createApi } from '@townpick/mobile/api';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { createMemoryApi } from './memoryApi';
import { owner, picture } from './memoryApi/fixtures';
import { openApp, see, tap } from './support/app';
import { API_URL, holdRequests } from './support/network';
import { letPass } from './support/time';

jest.mock('expo-image-picker');

const ADD = 'Add photos or videos';
const PHOTO = {
    type: 'image',
    uri: 'file:///cache/room.jpg',
    fileName: 'room.jpg',
    mimeType: 'image/jpeg',
    fileSize: 1000,
};

let requests;

beforeEach(async () => {
    requests = holdRequests();
    const api = { ...createMemoryApi().api, media: createApi(API_URL).media };
    await openApp({ api, user: owner, at: 'vendor/profile' });
});

async function pick(assets) {
    launchImageLibraryAsync.mockResolvedValue({ canceled: !assets, assets });
    await tap(ADD);
}

test('picked files go up in turn, as parts that the phone reads from disk', async () => {
    await pick([PHOTO, { ...PHOTO, fileName: null }]);

    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ selectionLimit: 10, preferredAssetRepresentationMode: 'compatible' }),
    );
    expect(requests).toMatchObject([{ method: 'POST', url: `${API_URL}/media` }]);
    expect(requests[0].body.getParts()).toMatchObject([
        { fieldName: 'file', uri: PHOTO.uri, name: 'room.jpg', type: 'image/jpeg' },
    ]);
    // The phone writes this header, with the boundary.
    expect(requests[0].headers).not.toHaveProperty('content-type');

    requests[0].answer(201, picture);
    await see('Photo 1');
    // The server would take a part with no file name for a text field.
    expect(requests[1].body.getParts()[0].headers['content-disposition']).toMatch(/filename="\w/);
});

test('an upload may take minutes, and times out after 15 seconds without progress', async () => {
    await pick([PHOTO]);
    const [upload] = requests;

    for (let sent = 100; sent <= 900; sent += 100) {
        await letPass(14_000);
        act(() => upload.progress(sent, 1000));
    }
    await letPass(14_999);
    expect(screen.getByText('Uploading… 90%')).toBeOnTheScreen();
    expect(upload.wasAborted()).toBe(false);

    await letPass(1);
    expect(upload.wasAborted()).toBe(true);
    await see('Townpick is taking too long to answer.');
    await see(ADD);
});

test('an oversized video is refused before it is sent', async () => {
    await pick([{ ...PHOTO, type: 'video', fileSize: 101 * 1024 * 1024 }]);

    await see('A video can be at most 100 MB.');
    expect(requests).toEqual([]);
});

test('closing the picker sends nothing', async () => {
    await pick(null);

    await see(ADD);
    expect(requests).toEqual([]);
});
