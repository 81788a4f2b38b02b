import { useState } from 'react';
import { View } from 'react-native';
import { BackButton, FloatingBar, StatusBarShade, TitleBar } from './Header';
import { Page } from './Screen';
import { styles } from './styles/PicturePage.styles';

const PICTURE_GONE_AT = 160;

/**
 * A screen that opens on a picture. Once that has scrolled away, a title bar takes its place.
 * `children(scrollProps)` gives the content, and spreads those props on what scrolls.
 */
export function PicturePage({ title, end, children }) {
    const [scrolled, setScrolled] = useState(false);
    const onScroll = ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > PICTURE_GONE_AT);
    return (
        <Page>
            {children({ onScroll, scrollEventThrottle: 16, keyboardShouldPersistTaps: 'handled' })}
            <StatusBarShade />
            {scrolled ? (
                <View style={styles.titleBar}>
                    <TitleBar title={title} end={end} />
                </View>
            ) : (
                <FloatingBar offset={24}>
                    <BackButton variant="floating" />
                    {end}
                </FloatingBar>
            )}
        </Page>
    );
}
