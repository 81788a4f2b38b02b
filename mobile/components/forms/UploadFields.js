import { LIMITS } from '@townpick/rules';
import { useUploads } from '../../hooks/uploads';
import { moved } from '../../utils/lists';
import {
    Button,
    Caption,
    Card,
    IconButton,
    MoveButtons,
    Picture,
    ProgressBar,
    Row,
    RowGroup,
    Stack,
    Text,
} from '../ui';
import { DocumentPicture } from './DocumentPicture';
import { Field, useField } from './Field';
import { styles } from './styles/UploadFields.styles';

function UploadButton({ title, uploads: { pick, progress }, room }) {
    if (progress === null)
        return (
            room > 0 && (
                <Button
                    title={title}
                    icon="cloud-upload-outline"
                    variant="soft"
                    compact
                    onPress={() => pick(room)}
                />
            )
        );
    return (
        <Stack gap={6}>
            <Caption>Uploading… {Math.round(progress * 100)}%</Caption>
            <ProgressBar fraction={progress} label="Upload" />
        </Stack>
    );
}

/** One picture. The form holds its address. */
export function PictureField({ form, name, missing, wide, ...field }) {
    const { value: url, onChange, error } = useField({ form, name, missing });
    const uploads = useUploads({ onUploaded: (upload) => onChange(upload.url) });
    const noun = field.label.toLowerCase();
    return (
        <Field {...field} error={uploads.problem ?? error}>
            <Card>
                {wide && <Picture url={url} label={field.label} style={styles.wide} />}
                <Row gap={12}>
                    {!wide && <Picture url={url} label={field.label} size={64} />}
                    <Stack fill>
                        <UploadButton
                            title={`${url ? 'Change' : 'Add'} ${noun}`}
                            uploads={uploads}
                            room={1}
                        />
                    </Stack>
                    {url && !missing && (
                        <IconButton
                            icon="trash-outline"
                            label={`Remove ${noun}`}
                            onPress={() => onChange(null)}
                        />
                    )}
                </Row>
            </Card>
        </Field>
    );
}

function useUploadList(
    { form, name },
    { toEntry = (upload) => upload, arrange = (list) => list, ...options },
) {
    const { value: entries, onChange: store, error } = useField({ form, name });
    const onChange = (list) => store(arrange(list));
    const uploads = useUploads({
        ...options,
        onUploaded: (upload) => onChange([...form.getValues(name), toEntry(upload)]),
    });
    const remove = (entry) => onChange(entries.filter((other) => other !== entry));
    return { entries, onChange, remove, uploads, error: uploads.problem ?? error };
}

/** Photos and videos, in the order that shoppers see them. */
export function GalleryField({ form, name, ...field }) {
    const { entries, onChange, remove, uploads, error } = useUploadList(
        { form, name },
        { videos: true, arrange: (items) => items.map((item, order) => ({ ...item, order })) },
    );
    return (
        <Field {...field} note={`${entries.length} of ${LIMITS.galleryItems}`} error={error}>
            {entries.length > 0 && (
                <RowGroup>
                    {entries.map((item, index) => {
                        const title = `${item.kind === 'video' ? 'Video' : 'Photo'} ${index + 1}`;
                        return (
                            <Row key={item.url} style={styles.item}>
                                <Picture
                                    url={item.cardUrl}
                                    size={52}
                                    icon={item.kind === 'video' ? 'videocam' : undefined}
                                />
                                <Text variant="label" fill>
                                    {title}
                                </Text>
                                <Row gap={0}>
                                    <MoveButtons
                                        title={title}
                                        index={index}
                                        count={entries.length}
                                        onMove={(step) => onChange(moved(entries, index, step))}
                                    />
                                    <IconButton
                                        icon="trash-outline"
                                        label={`Remove ${title}`}
                                        onPress={() => remove(item)}
                                    />
                                </Row>
                            </Row>
                        );
                    })}
                </RowGroup>
            )}
            <UploadButton
                title="Add photos or videos"
                uploads={uploads}
                room={LIMITS.galleryItems - entries.length}
            />
        </Field>
    );
}

export function DocumentsField({ form, name, ...field }) {
    const { entries, remove, uploads, error } = useUploadList(
        { form, name },
        { documents: true, toEntry: (upload) => upload.url },
    );
    return (
        <Field {...field} note={`${entries.length} of ${LIMITS.documents}`} error={error}>
            {entries.length > 0 && (
                <RowGroup>
                    {entries.map((url, index) => (
                        <Row key={url} style={styles.item}>
                            <DocumentPicture url={url} title={`Document ${index + 1}`} size={52} />
                            <Text variant="label" fill>
                                Document {index + 1}
                            </Text>
                            <IconButton
                                icon="trash-outline"
                                label={`Remove Document ${index + 1}`}
                                onPress={() => remove(url)}
                            />
                        </Row>
                    ))}
                </RowGroup>
            )}
            <UploadButton
                title="Add a photo of a document"
                uploads={uploads}
                room={LIMITS.documents - entries.length}
            />
        </Field>
    );
}
