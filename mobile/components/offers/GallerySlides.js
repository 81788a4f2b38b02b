import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState } from 'react';
import { Animated, AppState, Easing } from 'react-native';
import { Picture } from '../ui';
import { styles } from './styles/GallerySlides.styles';

const SHOWN_FOR_MS = { loaded: 5000, failed: 1500 };
const VIDEO_TICK_MS = 250;

// Unless it is told to mix, iOS stops the shopper's music even for a muted video.
const PLAYER_SETTINGS = { audioMixingMode: 'auto', timeUpdateEventInterval: VIDEO_TICK_MS / 1000 };

const runTo = (progress, toValue, duration) =>
    Animated.timing(progress, { toValue, duration, easing: Easing.linear, useNativeDriver: false });

/** Its time starts once the picture is in. Without a `url`, it is the placeholder for what failed. */
export function PictureSlide({ url, label, icon, playing, progress, onEnd }) {
    const [outcome, setOutcome] = useState(url ? null : 'failed');

    useEffect(() => {
        if (!playing || !outcome) return;
        progress.stopAnimation((shown) =>
            runTo(progress, 1, (1 - shown) * SHOWN_FOR_MS[outcome]).start(
                ({ finished }) => finished && onEnd(),
            ),
        );
        return () => progress.stopAnimation();
    }, [playing, outcome, progress, onEnd]);

    return (
        <Picture
            {...{ url, label, icon }}
            style={styles.slide}
            onLoad={() => setOutcome('loaded')}
            onError={() => setOutcome('failed')}
        />
    );
}

export function VideoSlide({ url, muted, ...slide }) {
    const { playing, progress, onEnd } = slide;
    const player = useVideoPlayer(url, (created) => Object.assign(created, PLAYER_SETTINGS, { muted }));
    const { status } = useEvent(player, 'statusChange', { status: player.status });

    useEventListener(player, 'playToEnd', () => onEnd());
    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        if (player.duration > 0) runTo(progress, currentTime / player.duration, VIDEO_TICK_MS).start();
    });

    useEffect(() => void Object.assign(player, { muted }), [player, muted]);

    useEffect(() => {
        if (!playing) player.pause();
        if (!playing || status !== 'readyToPlay') return;
        player.play();
        // A phone pauses the video when the app goes out of view, and does not resume it.
        const listener = AppState.addEventListener('change', (state) => state === 'active' && player.play());
        return () => listener.remove();
    }, [player, playing, status]);

    if (status === 'error') return <PictureSlide {...slide} icon="videocam-off-outline" />;
    return (
        <VideoView
            player={player}
            nativeControls={false}
            contentFit="cover"
            playsInline
            allowsVideoFrameAnalysis={false}
            surfaceType="textureView"
            style={styles.slide}
        />
    );
}
