import { DeviceEventEmitter, Networking } from 'react-native';

export const API_URL = 'https://api.townpick.example';

let lastId = 0;

function holdRequest(request) {
    const id = ++lastId;
    const emit = (event, ...details) => DeviceEventEmitter.emit(event, [id, ...details]);
    return {
        ...request,
        id,
        progress: (sent, total) => emit('didSendNetworkData', sent, total),
        drop: () => emit('didCompleteNetworkResponse', 'The connection was lost'),
        answer(status, body) {
            emit('didReceiveNetworkResponse', status, {}, request.url);
            emit('didReceiveNetworkData', typeof body === 'string' ? body : JSON.stringify(body));
            emit('didCompleteNetworkResponse', null);
        },
        wasAborted: () => Networking.abortRequest.mock.calls.some(([aborted]) => aborted === id),
    };
}

/** Takes the place of the phone's network, beneath XMLHttpRequest. Gives the list that requests arrive in. */
export function holdRequests(onRequest) {
    const requests = [];
    jest.spyOn(Networking, 'abortRequest').mockImplementation();
    jest.spyOn(Networking, 'sendRequest').mockImplementation(
        (method, name, url, headers, body, responseType, incremental, timeout, giveId) => {
            const request = holdRequest({ method, url, headers, body });
            giveId(request.id);
            requests.push(request);
            onRequest?.(request);
        },
    );
    return requests;
}
