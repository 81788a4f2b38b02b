import { FormSkeleton, LoadedScreen, Notice, Screen, Section } from '../../components/ui';
import {
    BusinessFields,
    EditorActions,
    LinkFields,
    PictureFields,
    ProofFields,
    ReviewNotice,
} from '../../components/vendor';
import { useProfileEditor } from '../../hooks/editors';
import { useMyBusiness } from '../../hooks/vendor';

function ProfileEditor({ vendor }) {
    const editor = useProfileEditor(vendor);
    const { form, saved } = editor;
    const hasUnsent = form.formState.isDirty || ['unsent', 'declined'].includes(saved.review.status);

    return (
        <Screen
            title="Business profile"
            subtitle={saved.name}
            footer={<EditorActions editor={editor} canSend={hasUnsent && saved.state !== 'suspended'} />}
        >
            <ReviewNotice review={saved.review} live={saved.verified} />
            {saved.review.status === 'approved' && (
                <Notice message="Changes wait for approval. A new name, address, phone or document repeats its check." />
            )}
            <Section eyebrow="Shown to shoppers" title="The basics" />
            <BusinessFields form={form} />
            <Section eyebrow="Shown to shoppers" title="Pictures" />
            <PictureFields form={form} />
            <Section eyebrow="Optional" title="Links" />
            <LinkFields form={form} />
            <Section eyebrow="Private" title="Proof" />
            <ProofFields form={form} />
        </Screen>
    );
}

export const BusinessProfileScreen = () => (
    <LoadedScreen title="Business profile" query={useMyBusiness()} fresh skeleton={<FormSkeleton />}>
        {(vendor) => <ProfileEditor vendor={vendor} />}
    </LoadedScreen>
);
