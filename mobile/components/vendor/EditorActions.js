import { submitting } from '../../hooks/forms';
import { useIsUploading } from '../../hooks/uploads';
import { showToast } from '../../stores/overlays';
import { Button, Stack, TextButton } from '../ui';

/** The footer of the profile and offer editors. */
export function EditorActions({ editor: { form, save, saveAndSend, busy, leave }, canSend }) {
    const uploading = useIsUploading();
    const button = { busy, disabled: uploading };

    async function saveAndLeave() {
        const { review } = await save();
        showToast(
            ['unsent', 'declined'].includes(review.status) ? 'Saved. Not sent for review yet.' : 'Saved',
        );
        leave();
    }
    const saveOnly = submitting(form, saveAndLeave, { long: true });
    const send = submitting(form, () => saveAndSend().then(() => leave()), { long: true });

    if (!canSend) return <Button title="Save" {...button} onPress={saveOnly} />;
    return (
        <Stack gap={0}>
            <Button title="Save and send for review" {...button} onPress={send} />
            <TextButton title="Save without sending" disabled={busy || uploading} onPress={saveOnly} />
        </Stack>
    );
}
