import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { TitleBar } from './Header';
import { Row, Stack } from './Layout';
import { EmptyState, NotLoaded, usableData } from './States';
import { Caption, Text } from './Text';
import { styles } from './styles/Screen.styles';

/** Room to leave under content for the home bar, unless the tab bar already does. */
export function useBottomPadding() {
    const { bottom } = useSafeAreaInsets();
    const inTabs = useContext(BottomTabBarHeightContext) !== undefined;
    return { paddingBottom: space.gutter + (inTabs ? 0 : bottom) };
}

export const Page = ({ children }) => <View style={styles.page}>{children}</View>;

/** Pins a screen's main action to the bottom. */
export function Footer({ children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <Stack gap={10} style={[styles.footer, { paddingBottom: Math.max(bottom, space.gap) }]}>
            {children}
        </Stack>
    );
}

/** A footer's amount, beside its button. */
export const AmountBar = ({ label, amount, children }) => (
    <Row gap={12} wrap>
        <Stack gap={0} style={styles.amount}>
            <Caption>{label}</Caption>
            <Text variant="title">{amount}</Text>
        </Stack>
        {children}
    </Row>
);

/** A title bar over content that scrolls. Pass `scroll={false}` for a list, which scrolls itself. */
export function Screen({ footer, scroll = true, children, ...titleBar }) {
    const bottomPadding = useBottomPadding();
    return (
        <Page>
            <TitleBar {...titleBar} />
            {scroll ? (
                <ScrollView
                    tabIndex={0}
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[styles.content, !footer && bottomPadding]}
                >
                    {children}
                </ScrollView>
            ) : (
                children
            )}
            {footer && <Footer>{footer}</Footer>}
        </Page>
    );
}

/**
 * Shows `children(data)`, a whole screen, once its data is in. Until then: a skeleton, an error, or that it is gone.
 * An editor asks for `fresh` data, since its form reads it only once.
 */
export function LoadedScreen({ query, fresh, title, skeleton, children }) {
    const navigation = useNavigation();
    const [openedAt] = useState(Date.now);
    const data = (!fresh || query.dataUpdatedAt >= openedAt) && usableData(query);
    if (data) return children(data);
    return (
        <Screen title={title}>
            {query.error?.status === 404 ? (
                <EmptyState
                    icon="trail-sign-outline"
                    title={query.error.message}
                    message="It may have ended or been removed."
                    action="Go back"
                    onAction={navigation.goBack}
                />
            ) : (
                <NotLoaded query={query} skeleton={skeleton} />
            )}
        </Screen>
    );
}
