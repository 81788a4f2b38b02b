import { fireEvent, screen } from '@testing-library/react-native';
import { createMemoryApi } from './memoryApi';
import { reservation, shopper } from './memoryApi/fixtures';
import { agree, openApp, openLayer, see, tap, type } from './support/app';
import { letPass } from './support/time';

const DISCARD = 'Discard your changes?';

// Android gives the press to the window on top, which passes it on as a request to close.
async function pressBack() {
    fireEvent(openLayer(), 'requestClose');
    await letPass(0);
}

async function openBooking(changes) {
    const server = createMemoryApi();
    server.answer('bookings.get', { ...reservation, ...changes });
    await openApp({ server, user: shopper, at: `bookings/${reservation.id}` });
    return server;
}

test('Back closes a sheet, and stays on its screen', async () => {
    await openApp({ at: 'search' });
    await tap(/^Filters/);
    await see('Show offers');

    await pressBack();

    expect(screen.queryByText('Show offers')).toBeNull();
    expect(screen.getByRole('tab', { name: 'Search' })).toBeSelected();
});

test('Back answers a dialog with no', async () => {
    const server = await openBooking();
    await tap('Cancel reservation');
    await see('Cancel this reservation?');

    await pressBack();

    expect(screen.queryByText('Cancel this reservation?')).toBeNull();
    expect(server.received('bookings.move')).toEqual([]);
});

test('Back asks before typed text is lost, and a second Back keeps it', async () => {
    await openBooking({ status: 'completed', actions: ['rate'] });
    await tap('Rate');
    await type('Comment', 'Very calm');

    await pressBack();
    await see(DISCARD);
    await pressBack();
    expect(screen.queryByText(DISCARD)).toBeNull();
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Very calm');

    await pressBack();
    await agree('Discard');
    expect(screen.queryByLabelText('Comment')).toBeNull();
});
