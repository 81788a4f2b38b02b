import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { StyleSheet } from 'react-native';
import { Icon } from '../components/ui';

export function createMapboxMap(accessToken) {
    setAccessToken(accessToken).then(() => setTelemetryEnabled(false));

    return function MapboxMap({ lat, lng, onFail }) {
        return (
            // Panning is off, so that a swipe over the map still scrolls the page.
            <MapView
                style={StyleSheet.absoluteFill}
                scrollEnabled={false}
                rotateEnabled={false}
                pitchEnabled={false}
                scaleBarEnabled={false}
                // Android cannot round the corners of a surface view, or fade it with its screen.
                surfaceView={false}
                onMapLoadingError={onFail}
            >
                <Camera defaultSettings={{ centerCoordinate: [lng, lat], zoomLevel: 14 }} />
                <MarkerView coordinate={[lng, lat]} anchor={{ x: 0.5, y: 1 }}>
                    <Icon name="location" size={36} color="brand" />
                </MarkerView>
            </MapView>
        );
    };
}
