import { LIMITS } from '@townpick/rules';
import { useForm } from 'react-hook-form';
import { DraftScreen, SlotPicker } from '../../components/bookings';
import { CountField, TextField } from '../../components/forms';
import { FormSkeleton, LoadedScreen } from '../../components/ui';
import { useOffer } from '../../hooks/catalog';
import { useSlotChoice } from '../../hooks/useSlotChoice';
import { typedInDraft } from '../../stores/drafts';
import { useUser } from '../../stores/session';
import { text } from '../../utils/readers';

function BookingForm({ offer }) {
    const form = useForm({
        defaultValues: typedInDraft(offer.id) ?? { date: null, time: null, people: '1', note: '' },
    });
    const choice = useSlotChoice(offer, form);
    const { slot } = choice;
    const most = Math.min(LIMITS.count, offer.maxPeople ?? Infinity, slot?.remaining ?? Infinity);

    return (
        <DraftScreen
            title="Choose a date"
            offer={offer}
            form={form}
            counted="people"
            extra={{ startsAt: slot?.startsAt }}
        >
            <SlotPicker offer={offer} form={form} choice={choice} />
            <CountField
                form={form}
                name="people"
                label="People"
                hint={slot ? `Up to ${most} at this time` : 'How many are coming?'}
                max={most}
            />
            <TextField
                form={form}
                name="note"
                label="Note for the vendor"
                note="Optional"
                read={text(LIMITS.note)}
                multiline
            />
        </DraftScreen>
    );
}

export function BookingFormScreen({ route }) {
    const user = useUser();
    return (
        <LoadedScreen title="Choose a date" query={useOffer(route.params.id)} skeleton={<FormSkeleton />}>
            {(offer) => <BookingForm key={user?.id} offer={offer} />}
        </LoadedScreen>
    );
}
