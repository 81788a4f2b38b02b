import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { addDays, firstOfMonth, localDay } from '../utils/dates';
import { useAvailability } from './catalog';

/**
 * Which month, day and slot of an offer the shopper is looking at. It opens on the first free day.
 * Only what is still free counts as chosen, so a slot that fills up is let go.
 */
export function useSlotChoice(offer, form) {
    const [wantedDate, wantedTime] = useWatch({ control: form.control, name: ['date', 'time'] });
    const [today] = useState(localDay);
    // In a city further west it may still be yesterday.
    const earliest = offer.firstDay > today ? offer.firstDay : addDays(today, -1);
    const [chosenMonth, showMonth] = useState(wantedDate && firstOfMonth(wantedDate));

    const availability = useAvailability(offer.id, chosenMonth ?? firstOfMonth(earliest));
    const slots = availability.data?.items ?? [];
    const free = slots.filter(({ remaining }) => remaining > 0);
    const month = chosenMonth ?? firstOfMonth(free[0]?.date ?? earliest);
    const openDays = free.map(({ date }) => date).filter((day) => firstOfMonth(day) === month);
    const date = openDays.includes(wantedDate) ? wantedDate : openDays[0];

    return {
        availability,
        earliest,
        month,
        openDays,
        date,
        slotsOfDay: slots.filter((slot) => slot.date === date),
        slot: free.find((slot) => slot.date === date && date === wantedDate && slot.time === wantedTime),
        showMonth: (shown) => shown !== month && showMonth(shown),
        chooseDate: (day) => form.setValue('date', day),
        chooseSlot(slot) {
            form.setValue('date', slot.date);
            form.setValue('time', slot.time);
        },
    };
}
