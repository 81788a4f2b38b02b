import { useEffect } from 'react';
import { Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { hideToast, useOverlays } from '../../stores/overlays';
import { Button } from './Button';
import { Icon, IconBadge } from './Icon';
import { Row, Stack } from './Layout';
import { Text } from './Text';
import { styles } from './styles/Overlays.styles';

export function ToastMessage() {
    const toast = useOverlays((overlays) => overlays.toast);
    const { top } = useSafeAreaInsets();
    useAnnouncement(toast?.message);

    useEffect(() => {
        if (!toast) return;
        const timer = setTimeout(hideToast, toast.isProblem ? 6000 : 3500);
        return () => clearTimeout(timer);
    }, [toast]);

    if (!toast) return null;
    return (
        <Row
            role="status"
            gap={10}
            style={[styles.toast, toast.isProblem && styles.problem, { top: top + 12 }]}
        >
            <Icon
                name={toast.isProblem ? 'alert-circle' : 'checkmark-circle'}
                size={22}
                color={toast.isProblem ? 'danger' : 'verified'}
            />
            <Text variant="label">{toast.message}</Text>
        </Row>
    );
}

export function Question({ dialog: { title, message, yes, no = 'Go back', harmless, answer } }) {
    return (
        <View style={styles.scrim}>
            <Stack role="alertdialog" aria-modal aria-label={title} style={styles.dialog}>
                <Stack center gap={8}>
                    <IconBadge
                        name={harmless ? 'help' : 'alert'}
                        tone={harmless ? 'brand' : 'danger'}
                        size={52}
                    />
                    <Text variant="heading" center>
                        {title}
                    </Text>
                    <Text color="secondary" center>
                        {message}
                    </Text>
                </Stack>
                <Button title={yes} variant={harmless ? 'primary' : 'danger'} onPress={() => answer(true)} />
                <Button title={no} variant="outline" onPress={() => answer(false)} />
            </Stack>
        </View>
    );
}

export const Layer = ({ label, onDismiss, children }) => (
    <Modal
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        aria-label={label}
        onRequestClose={onDismiss}
    >
        {children}
    </Modal>
);

/** Shows toasts and dialogs over the app. An open sheet covers the app, so it shows them itself. */
export function Overlays() {
    const { dialog, openSheets } = useOverlays();
    if (openSheets > 0) return null;
    return (
        <>
            <ToastMessage />
            {dialog && (
                <Layer label={dialog.title} onDismiss={() => dialog.answer(false)}>
                    <Question dialog={dialog} />
                </Layer>
            )}
        </>
    );
}
