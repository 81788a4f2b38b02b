import { countCharacters, LIMITS } from '@townpick/rules';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { formValuesOf, submitting } from '../../hooks/forms';
import { useDeleteReview, useMyReview, useSaveReview } from '../../hooks/reviews';
import { askFirst, showProblem } from '../../stores/overlays';
import { text } from '../../utils/readers';
import { TextField } from '../forms';
import { Button, Sheet, TextButton } from '../ui';
import { StarsField } from './Stars';

function ReviewSheet({ booking, review, onClose }) {
    const form = useForm({ defaultValues: formValuesOf(review, { stars: 0, comment: '' }) });
    const comment = useWatch({ control: form.control, name: 'comment' });
    const save = useSaveReview(booking.offerId);
    const remove = useDeleteReview(booking.offerId);

    async function askAndDelete() {
        const question = {
            title: 'Delete your review?',
            message: "It will no longer count towards this offer's rating.",
            yes: 'Delete',
        };
        if (await askFirst(question)) remove.start(undefined, onClose);
    }

    return (
        <Sheet
            title="How was it?"
            subtitle={booking.title}
            unsaved={form.formState.isDirty}
            onClose={onClose}
        >
            <StarsField form={form} name="stars" />
            <TextField
                form={form}
                name="comment"
                label="Comment"
                note={`${countCharacters(comment)} / ${LIMITS.comment}`}
                hint="Shown with your first name and initial."
                read={text(LIMITS.comment)}
                multiline
            />
            <Button
                title={review ? 'Save review' : 'Post review'}
                busy={save.busy}
                onPress={submitting(form, (values) => save.run(values).then(onClose))}
            />
            {review && (
                <TextButton
                    title="Delete review"
                    icon="trash-outline"
                    color="danger"
                    onPress={askAndDelete}
                />
            )}
        </Sheet>
    );
}

/** The Rate button of a completed booking, and its sheet. */
export function RateOffer({ booking, disabled }) {
    const mine = useMyReview(booking.offerId);
    const [open, setOpen] = useState(false);
    const close = () => setOpen(false);

    // iOS cannot open one sheet while another closes, so the button does the waiting.
    async function openOnceLoaded() {
        const { data, error } = mine.data ? mine : await mine.refetch();
        if (data) setOpen(true);
        else if (error) showProblem(error.message);
    }

    return (
        <>
            <Button
                title={mine.data?.review ? 'Edit your review' : 'Rate'}
                icon="star"
                disabled={disabled}
                busy={mine.isLoading}
                onPress={openOnceLoaded}
            />
            {open && mine.data && <ReviewSheet booking={booking} review={mine.data.review} onClose={close} />}
        </>
    );
}
