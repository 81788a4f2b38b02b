import { useNavigation } from '@react-navigation/native';
import { LIMITS, readEmail, readSignInCode, SIGN_IN_CODE } from '@townpick/rules';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { TextField } from '../../components/forms';
import { Button, IconBadge, Row, Screen, Stack, Text, TextButton } from '../../components/ui';
import { submitting } from '../../hooks/forms';
import { useRequestCode, useSignIn } from '../../hooks/session';
import { showToast } from '../../stores/overlays';
import { useUser } from '../../stores/session';
import { text } from '../../utils/readers';

const STEPS = {
    email: {
        icon: 'mail-outline',
        heading: "What's your e-mail?",
        explain: () =>
            'We will send you a code. There is no password, and if you are new, this creates your account.',
        field: { label: 'E-mail', kind: 'email', read: readEmail },
        action: 'Send code',
    },
    code: {
        icon: 'keypad-outline',
        heading: 'Check your inbox',
        explain: (email) =>
            `We sent a code to ${email.trim()}. It works for ${SIGN_IN_CODE.minutes} minutes.`,
        field: { label: 'Code', kind: 'code', read: readSignInCode },
        action: 'Sign in',
    },
    fullName: {
        icon: 'happy-outline',
        heading: 'Welcome to Townpick',
        explain: () =>
            'Vendors see your name on your bookings. Reviews show only your first name and initial.',
        field: { label: 'Full name', kind: 'name', read: text(LIMITS.name, 'Enter your name.') },
        action: 'Create account',
    },
};

/** Moves on once signed in. This is an effect because the next screen exists only after that render. */
function useOnwardOnceSignedIn(params) {
    const navigation = useNavigation();
    const signedIn = Boolean(useUser());
    useEffect(() => {
        if (!signedIn) return;
        const { next, ...nextParams } = params ?? {};
        if (next) navigation.replace(next, nextParams);
        else navigation.goBack();
    }, [signedIn, navigation, params]);
}

export function SignInScreen({ route }) {
    const [step, setStep] = useState('email');
    const form = useForm({ defaultValues: { email: '', code: '', fullName: '' } });
    const requestCode = useRequestCode();
    const signIn = useSignIn();
    useOnwardOnceSignedIn(route.params);

    const submit = submitting(form, async (values) => {
        if (step === 'email') return requestCode.run(values.email).then(() => setStep('code'));
        try {
            await signIn.run(values);
        } catch (error) {
            if (error.code === 'name_required') return setStep('fullName');
            if (error.fields?.code) setStep('code');
            throw error;
        }
    });

    function resend() {
        form.resetField('code');
        requestCode.start(form.getValues('email'), () => showToast('We sent a new code'));
    }

    const { icon, heading, explain, field, action } = STEPS[step];
    return (
        <Screen
            title="Sign in"
            subtitle="Or create an account"
            footer={<Button title={action} busy={form.formState.isSubmitting} onPress={submit} />}
        >
            <Stack center gap={8}>
                <IconBadge name={icon} size={68} />
                <Text variant="title" center role="heading" aria-level={2}>
                    {heading}
                </Text>
                <Text color="secondary" center>
                    {explain(form.getValues('email'))}
                </Text>
            </Stack>
            <TextField key={step} form={form} name={step} autoFocus onSubmitEditing={submit} {...field} />
            {step === 'code' && (
                <Row spread wrap>
                    <TextButton title="Send a new code" disabled={requestCode.busy} onPress={resend} />
                    <TextButton title="Change e-mail" onPress={() => setStep('email')} />
                </Row>
            )}
        </Screen>
    );
}
