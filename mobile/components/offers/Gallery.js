import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback, useState } from 'react';
import { Animated, Pressable, StyleSheet, View } from 'react-native';
import { gradients } from '../../constants/theme';
import { IconButton, Picture, Row, Tag } from '../ui';
import { PictureSlide, VideoSlide } from './GallerySlides';
import { styles } from './styles/Gallery.styles';

function ProgressBars({ count, index, progress, top }) {
    const width = progress.interpolate({ inputRange: [0, 1], outputRange: ['0%', '100%'] });
    return (
        <Row
            gap={4}
            accessible
            role="progressbar"
            aria-label="Gallery"
            aria-valuemin={1}
            aria-valuemax={count}
            aria-valuenow={index + 1}
            style={[styles.bars, { top }]}
        >
            {Array.from({ length: count }, (_, place) => (
                <View key={place} style={styles.track}>
                    {place < index && <View style={styles.bar} />}
                    {place === index && (
                        <Animated.View testID="gallery-progress" style={[styles.bar, { width }]} />
                    )}
                </View>
            ))}
        </Row>
    );
}

const turnAt = (step) => ({ step, progress: new Animated.Value(0) });

/** Shows each picture for five seconds and each video to its end. A tap pauses or resumes. */
export function Gallery({ media, title, topInset = 0, bottomInset = 0, style }) {
    const [{ step, progress }, setTurn] = useState(() => turnAt(0));
    const [paused, setPaused] = useState(false);
    const [muted, setMuted] = useState(true);
    const inView = useIsFocused();
    const advance = useCallback((by = 1) => setTurn((turn) => turnAt(turn.step + by)), []);

    const count = media.length;
    const index = step % count;
    const item = media[index];
    const isVideo = item?.kind === 'video';
    const shade = <LinearGradient {...gradients.shadeTop} style={styles.shade} />;

    if (count < 2 && !isVideo) {
        return (
            <View style={[styles.gallery, style]}>
                <Picture url={item?.url} label={title} style={StyleSheet.absoluteFill} />
                {shade}
            </View>
        );
    }

    const Slide = isVideo ? VideoSlide : PictureSlide;
    return (
        <View style={[styles.gallery, style]}>
            <Slide
                key={step}
                url={item.url}
                label={`${title}, ${index + 1} of ${count}`}
                playing={inView && !paused}
                {...{ muted, progress }}
                onEnd={advance}
            />
            {shade}
            <Pressable
                role="button"
                aria-label={paused ? 'Resume the gallery' : 'Pause the gallery'}
                onPress={() => setPaused(!paused)}
                style={StyleSheet.absoluteFill}
            />
            <ProgressBars {...{ count, index, progress }} top={topInset + 10} />
            <Row gap={6} style={[styles.controls, { bottom: bottomInset + 8 }]}>
                {isVideo && (
                    <IconButton
                        icon={muted ? 'volume-mute' : 'volume-high'}
                        label={muted ? 'Turn sound on' : 'Turn sound off'}
                        variant="shaded"
                        onPress={() => setMuted(!muted)}
                    />
                )}
                <IconButton
                    icon="chevron-back"
                    label="Previous in the gallery"
                    variant="shaded"
                    onPress={() => advance(count - 1)}
                />
                <Tag
                    label={`${index + 1} / ${count}`}
                    icon={paused ? 'play' : 'pause'}
                    tone="night"
                    style={styles.counter}
                />
                <IconButton
                    icon="chevron-forward"
                    label="Next in the gallery"
                    variant="shaded"
                    onPress={advance}
                />
            </Row>
        </View>
    );
}
