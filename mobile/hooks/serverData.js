// The three ways that the other hooks talk to the API.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../services';
import { showProblem, showToast } from '../stores/overlays';
import { useUser } from '../stores/session';

/** How long a list that rows look names up in stays fresh, so that scrolling does not fetch it again. */
export const LOOKUP_FRESH_MS = 10_000;

/**
 * Data belongs to the signed-in user unless it is `shared`, so no account can see another's.
 * With `keep`, it stays on the device for use offline. A screen out of view fetches nothing, and
 * refreshes when it comes back.
 */
function useQueryOptions(key, { shared = false, keep = false, ...options } = {}) {
    const userId = useUser()?.id;
    return {
        queryKey: [{ shared, keep, userId: shared ? undefined : userId }, ...key],
        subscribed: useIsFocused(),
        ...options,
    };
}

export function useServerData(key, read, options) {
    const { api } = useServices();
    return useQuery({ ...useQueryOptions(key, options), queryFn: () => read(api) });
}

/** Keeps what a change answered as the data of `key`, so that its screen opens without a call. */
export function useRemember() {
    const queryClient = useQueryClient();
    const { queryKey: scope } = useQueryOptions([]);
    return (key, data) => queryClient.setQueryData([...scope, ...key], data);
}

const joinPages = ({ pages }) => ({
    ...pages[0],
    // A row whose status changes while the list is being read can arrive on two pages.
    items: [...new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item])).values()],
});

/** A list that loads page by page. Its `data` is the first page, with the items of all. */
export function usePagedData(key, readPage, options) {
    const { api } = useServices();
    return useInfiniteQuery({
        ...useQueryOptions(key, options),
        queryFn: ({ pageParam }) => readPage(api, { cursor: pageParam }),
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        select: joinPages,
    });
}

/**
 * A change on the server, after which all that is shown refreshes. `done` is its toast.
 * Pass `refresh: 'later'` where the change removes what the open screen is about.
 * `run` throws what went wrong, for a form to show. `start` shows it in a toast.
 */
export function useChange(change, { done, refresh = true, ...options } = {}) {
    const { api } = useServices();
    const queryClient = useQueryClient();
    const { mutateAsync, isPending } = useMutation({
        mutationFn: (input) => change(api, input),
        onSettled(result, error) {
            if (done && !error) showToast(done);
            if (refresh)
                queryClient.invalidateQueries({ refetchType: refresh === 'later' ? 'none' : 'active' });
        },
        ...options,
    });
    return {
        run: mutateAsync,
        start: (input, then) => mutateAsync(input).then(then, (error) => showProblem(error.message)),
        busy: isPending,
    };
}
