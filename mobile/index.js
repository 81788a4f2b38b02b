import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { createDeviceServices } from './services/device';

const services = createDeviceServices({
    apiUrl: process.env.EXPO_PUBLIC_API_URL,
    mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN,
    sentryDsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
});

registerRootComponent(() => <App services={services} />);
