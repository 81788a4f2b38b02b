import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gradients, sizes } from '../../constants/theme';
import { showPrice } from '../../utils/money';
import { VerifiedBadge } from '../trust';
import { Chip, Picture, Row, Stack, Text, Touch } from '../ui';
import { styles } from './styles/Hero.styles';

function Banner({ banner: { imageUrl, headline, offerId, offer }, size }) {
    const navigation = useNavigation();
    return (
        <View style={[styles.slide, size]}>
            <Picture url={imageUrl} style={StyleSheet.absoluteFill} />
            <LinearGradient {...gradients.shadeBottom} style={styles.words}>
                {offer && <VerifiedBadge vendor={{ name: offer.vendorName, verified: true }} onPicture />}
                <Row style={styles.caption}>
                    <Stack gap={0} fill>
                        <Text variant="display" color="white" lines={3}>
                            {headline}
                        </Text>
                        {offer && (
                            <Text variant="label" color="white" lines={2}>
                                {offer.title} · {showPrice(offer.price, offer.currency)}
                            </Text>
                        )}
                    </Stack>
                    {offer && (
                        <Chip
                            tinted
                            title="See offer"
                            label={`See offer: ${headline}`}
                            iconAfter="arrow-forward"
                            onPress={() => navigation.push('Offer', { id: offerId })}
                        />
                    )}
                </Row>
            </LinearGradient>
        </View>
    );
}

function Carousel({ banners, height }) {
    const width = Math.min(useWindowDimensions().width, sizes.column);
    const scroller = useRef(null);
    const [index, setIndex] = useState(0);
    const showNext = () => scroller.current.scrollTo({ x: ((index + 1) % banners.length) * width });
    return (
        <>
            <ScrollView
                ref={scroller}
                horizontal
                pagingEnabled
                tabIndex={0}
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={50}
                onScroll={({ nativeEvent }) => setIndex(Math.round(nativeEvent.contentOffset.x / width))}
                style={styles.rounded}
            >
                {banners.map((banner) => (
                    <Banner key={banner.id} banner={banner} size={{ width, height }} />
                ))}
            </ScrollView>
            {banners.length > 1 && (
                <Touch
                    label={`Banner ${index + 1} of ${banners.length}. Show the next`}
                    onPress={showNext}
                    style={styles.dots}
                >
                    {banners.map(({ id }, place) => (
                        <View key={id} style={[styles.dot, place === index && styles.currentDot]} />
                    ))}
                </Touch>
            )}
        </>
    );
}

/** The top of Home: the banners, or our promise where there are none. */
export function Hero({ banners }) {
    const { top } = useSafeAreaInsets();
    const height = top + 280;
    if (banners?.length > 0) return <Carousel banners={banners} height={height} />;
    return (
        <LinearGradient
            {...gradients.header}
            style={[styles.slide, styles.words, styles.rounded, { minHeight: banners ? top + 200 : height }]}
        >
            <Text variant="eyebrow" color="white">
                Townpick
            </Text>
            <Text variant="display" color="white">
                Local deals, each checked by a person
            </Text>
        </LinearGradient>
    );
}
