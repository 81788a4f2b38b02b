import { createApi } from '@townpick/mobile/api';
import { useSession } from '@townpick/mobile/stores/session';
import { SIGNED_OUT } from './memoryApi';
import { massage } from './memoryApi/fixtures';
import { API_URL, holdRequests } from './support/network';

const api = createApi(API_URL);

async function startCall(offerId = massage.id) {
    const requests = holdRequests();
    const outcome = api.catalog.getOffer(offerId).catch((error) => error);
    await jest.advanceTimersByTimeAsync(0);
    return { request: requests[0], outcome };
}

beforeEach(() => void useSession.setState({ token: 'first-token' }));

test('a call carries the token and gives the body of its reply', async () => {
    const { request, outcome } = await startCall();
    request.answer(200, massage);

    expect(request.headers.authorization).toBe('Bearer first-token');
    expect(await outcome).toEqual(massage);
});

test("a guest's call carries no token", async () => {
    useSession.setState({ token: null });
    const { request } = await startCall();

    expect(request.headers).not.toHaveProperty('authorization');
});

test('a call with no answer is ended as a timeout after 15 seconds', async () => {
    const { request, outcome } = await startCall();

    await jest.advanceTimersByTimeAsync(14_999);
    expect(request.wasAborted()).toBe(false);

    await jest.advanceTimersByTimeAsync(1);
    expect(request.wasAborted()).toBe(true);
    expect(await outcome).toMatchObject({ code: 'timeout', outcomeUnknown: true });
});

test.each([
    ['a lost connection', (request) => request.drop()],
    ["a proxy's error page", (request) => request.answer(502, '<h1>Bad Gateway</h1>')],
])('%s counts as offline', async (cause, end) => {
    const { request, outcome } = await startCall();
    end(request);

    expect(await outcome).toMatchObject({ code: 'offline', outcomeUnknown: true });
});

test('a late 401 for an earlier session does not end the present one', async () => {
    const { request, outcome } = await startCall();
    useSession.setState({ token: 'second-token' });
    request.answer(401, SIGNED_OUT);

    expect(await outcome).toMatchObject({ status: 401, code: 'earlier_session' });
});

test("an id from a link stays within its segment, and out of the call's name", async () => {
    const { request, outcome } = await startCall('../me?marta@shopper.example');
    request.drop();

    expect(request.url).toBe(`${API_URL}/offers/..%2Fme%3Fmarta%40shopper.example`);
    expect(await outcome).toMatchObject({ call: 'GET /offers/:id' });
});
