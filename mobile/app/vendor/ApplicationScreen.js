import { useNavigation } from '@react-navigation/native';
import { countOf, profileProblems } from '@townpick/rules';
import { useState } from 'react';
import {
    Button,
    Card,
    EmptyState,
    Fact,
    FormSkeleton,
    LoadedScreen,
    Notice,
    ProgressBar,
    Row,
    Screen,
    Section,
} from '../../components/ui';
import { BusinessFields, ProofFields, ReviewNotice } from '../../components/vendor';
import { useCategories } from '../../hooks/catalog';
import { useProfileEditor } from '../../hooks/editors';
import { FieldProblems, submitting } from '../../hooks/forms';
import { useCities } from '../../hooks/places';
import { useIsUploading } from '../../hooks/uploads';
import { useMyBusiness } from '../../hooks/vendor';
import { useUser } from '../../stores/session';

function Summary({ form }) {
    const profile = form.getValues();
    return (
        <>
            <Card>
                <Fact label="Business">
                    {profile.name} · {useCategories().nameOf(profile.categoryId)}
                </Fact>
                <Fact label="Address">
                    {profile.address}, {useCities().find(profile.cityId)?.label}
                </Fact>
                <Fact label="Phone">{profile.phone}</Fact>
                <Fact label="Registered as">
                    {profile.legalName} · {profile.registrationNumber}
                </Fact>
                <Fact label="Proof">{countOf(profile.documents.length, 'document')}</Fact>
            </Card>
            <Notice
                icon="shield-checkmark-outline"
                title="What happens next"
                message="A person checks your registration and address, and calls your phone. We e-mail you the decision."
            />
        </>
    );
}

const STEPS = [
    { title: 'Your business', Content: BusinessFields, needs: ['address', 'phone'] },
    {
        title: 'Proof that it is yours',
        Content: ProofFields,
        needs: ['legalName', 'registrationNumber', 'documents'],
    },
    { title: 'Review and submit', Content: Summary, needs: [] },
];

const problemsOn = ({ needs }, vendor) =>
    Object.entries(profileProblems(vendor)).filter(([field]) => needs.includes(field));

/** An application that was left half done opens where it was left. */
function openingStep(vendor) {
    if (vendor?.state !== 'unsubmitted') return 0;
    return STEPS.findIndex((step) => step === STEPS.at(-1) || problemsOn(step, vendor).length > 0);
}

function Application({ vendor }) {
    const navigation = useNavigation();
    const [index, setIndex] = useState(() => openingStep(vendor));
    const { form, saved, save, saveAndSend, busy, leave } = useProfileEditor(vendor);
    const uploading = useIsUploading();
    const step = STEPS[index];
    const isLast = step === STEPS.at(-1);

    async function saveStep() {
        const problems = problemsOn(step, await save());
        if (problems.length > 0) throw new FieldProblems(Object.fromEntries(problems));
        setIndex(index + 1);
    }

    async function send() {
        await saveAndSend();
        leave(() =>
            navigation.popTo('Tabs', {
                screen: 'AccountTab',
                params: { screen: 'VendorArea', initial: false },
            }),
        );
    }

    return (
        <Screen
            key={index}
            title="Sell on Townpick"
            subtitle="Each step is saved as you go"
            footer={
                <Row gap={12}>
                    {index > 0 && (
                        <Button
                            title="Previous"
                            variant="outline"
                            disabled={uploading}
                            onPress={submitting(form, () => setIndex(index - 1))}
                        />
                    )}
                    <Button
                        title={isLast ? 'Submit' : 'Continue'}
                        iconAfter="arrow-forward"
                        fill
                        busy={busy}
                        disabled={uploading}
                        onPress={submitting(form, isLast ? send : saveStep, { long: true })}
                    />
                </Row>
            }
        >
            <Section eyebrow={`Step ${index + 1} of ${STEPS.length}`} title={step.title}>
                <ProgressBar fraction={(index + 1) / STEPS.length} label="Application" />
            </Section>
            {saved && <ReviewNotice review={saved.review} />}
            <step.Content form={form} />
        </Screen>
    );
}

function CannotApply(words) {
    const navigation = useNavigation();
    return (
        <Screen title="Sell on Townpick">
            <EmptyState icon="storefront-outline" {...words} action="Go back" onAction={navigation.goBack} />
        </Screen>
    );
}

export function ApplicationScreen() {
    // Saving the first step makes the user a vendor, which must not restart the form.
    const [role] = useState(useUser()?.role);
    const business = useMyBusiness();
    if (role === 'admin')
        return (
            <CannotApply
                title="Admins cannot sell"
                message="Nobody may approve their own business. Apply from another account."
            />
        );
    if (role === 'shopper') return <Application />;
    return (
        <LoadedScreen title="Sell on Townpick" query={business} fresh skeleton={<FormSkeleton />}>
            {(vendor) =>
                ['verified', 'suspended'].includes(vendor.state) ? (
                    <CannotApply
                        title="You have a business here already"
                        message="Find it under Account, in the Vendor area."
                    />
                ) : (
                    <Application vendor={vendor} />
                )
            }
        </LoadedScreen>
    );
}
