export const atOnce = (count, call) => Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** How many replies had each status, as `{ 201: 5, 409: 45 }`. */
export function countStatuses(replies) {
    const counts = {};
    for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
    return counts;
}
