import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { askToDiscard, countOpenSheet, useOverlays } from '../../stores/overlays';
import { IconButton } from './Button';
import { Row, Stack } from './Layout';
import { Layer, Question, ToastMessage } from './Overlays';
import { PhoneColumn } from './PhoneColumn';
import { Caption, Text } from './Text';
import { styles } from './styles/Sheet.styles';

// The library's own background and handle announce themselves as sliders.
const Background = ({ style }) => <View style={[style, styles.background]} />;
const Handle = () => <View style={styles.handle} />;

const FULL_HEIGHT = { snapPoints: ['100%'], enableDynamicSizing: false };

function Panel({ title, subtitle, start, tall, unsaved, onClose, onDismiss, children }) {
    const insets = useSafeAreaInsets();
    return (
        <BottomSheet
            {...(tall && FULL_HEIGHT)}
            topInset={insets.top + 24}
            enablePanDownToClose={!unsaved}
            enableContentPanningGesture={false}
            onClose={onClose}
            backgroundComponent={Background}
            handleComponent={Handle}
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
        >
            <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                <Stack
                    gap={space.gutter}
                    style={[styles.content, { paddingBottom: insets.bottom + space.gutter }]}
                >
                    <Row gap={12}>
                        {start}
                        <Stack gap={0} fill>
                            <Text variant="title" role="heading">
                                {title}
                            </Text>
                            {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
                        </Stack>
                        <IconButton icon="close" label="Close" variant="soft" onPress={onDismiss} />
                    </Row>
                    {children}
                </Stack>
            </BottomSheetScrollView>
        </BottomSheet>
    );
}

/**
 * A bottom sheet, open for as long as it is mounted. With `unsaved`, closing it asks first.
 * A `tall` one keeps its height as its content changes.
 */
export function Sheet(props) {
    const { title, unsaved, onClose } = props;
    const dialog = useOverlays((overlays) => overlays.dialog);

    useEffect(() => {
        countOpenSheet(1);
        return () => countOpenSheet(-1);
    }, []);

    async function dismiss() {
        if (dialog) return dialog.answer(false);
        if (!unsaved || (await askToDiscard())) onClose();
    }

    return (
        <Layer label={title} onDismiss={dismiss}>
            <View style={styles.scrim} />
            <PhoneColumn>
                {/* Measures again, since a sheet also covers the Offline bar. */}
                <SafeAreaProvider>
                    <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={dismiss} />
                    <Panel {...props} onDismiss={dismiss} />
                    <ToastMessage />
                </SafeAreaProvider>
            </PhoneColumn>
            {dialog && <Question dialog={dialog} />}
        </Layer>
    );
}
