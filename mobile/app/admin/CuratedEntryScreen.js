import { useForm } from 'react-hook-form';
import { AdminFrame } from '../../components/admin';
import { CURATED_LISTS } from '../../components/curation';
import { Button, FormSkeleton, LoadedScreen, TextButton } from '../../components/ui';
import { useEntries, useRemoveEntry, useSaveEntry } from '../../hooks/curation';
import { changedValues, formValuesOf, submitting, useLeaveGuard } from '../../hooks/forms';
import { useIsUploading } from '../../hooks/uploads';
import { askFirst } from '../../stores/overlays';

function EntryEditor({ list, entry, entries }) {
    const { title, noun, blank, Fields, toFields } = CURATED_LISTS[list];
    const form = useForm({ defaultValues: formValuesOf(entry, blank) });
    const leave = useLeaveGuard(form);
    const uploading = useIsUploading();
    const save = useSaveEntry(list, entry?.id);
    const remove = useRemoveEntry(list);
    const submit = submitting(form, () => save.run(toFields(changedValues(form))).then(() => leave()));

    async function askAndDelete() {
        const question = {
            title: `Delete this ${noun}?`,
            message: 'Shoppers stop seeing it at once.',
            yes: 'Delete',
        };
        if (await askFirst(question)) remove.start(entry.id, () => leave());
    }

    return (
        <AdminFrame
            title={`${entry ? 'Edit' : 'New'} ${noun}`}
            subtitle={title}
            footer={<Button title="Save" busy={save.busy} disabled={uploading} onPress={submit} />}
        >
            <Fields {...{ form, entry, entries }} />
            {entry && (
                <TextButton
                    title={`Delete ${noun}`}
                    icon="trash-outline"
                    color="danger"
                    onPress={askAndDelete}
                />
            )}
        </AdminFrame>
    );
}

export function CuratedEntryScreen({ route }) {
    const { list, id } = route.params;
    return (
        <LoadedScreen title={CURATED_LISTS[list].title} query={useEntries(list)} skeleton={<FormSkeleton />}>
            {({ items }) => (
                <EntryEditor list={list} entry={items.find((entry) => entry.id === id)} entries={items} />
            )}
        </LoadedScreen>
    );
}
