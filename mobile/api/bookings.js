import { path } from './client';

export const bookingCalls = (client) => ({
    create: (request, key) => client.post('/bookings', request, { headers: { 'Idempotency-Key': key } }),
    list: (params) => client.get('/bookings', { params }),
    get: (id) => client.get(path`/bookings/${id}`),
    move: (id, action, details = {}) => client.post(path`/bookings/${id}/${action}`, details),
});
