import { createApi } from '@townpick/mobile/api';
import { App } from '@townpick/mobile/app/App';
import { registerRootComponent } from 'expo';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { consoleCrashReports, plainTokenStore } from './app/deviceStandIns';
import { SketchMap } from './app/SketchMap';
import { StandInSheets } from './app/StandInSheets';
import { testCalendar } from './app/testCalendar';
import { startTestPayment } from './app/testPayment';

const services = {
    api: createApi(process.env.EXPO_PUBLIC_API_URL),
    tokenStore: plainTokenStore,
    calendar: testCalendar,
    crashReports: consoleCrashReports,
    PlaceMap: SketchMap,
    startPayment: startTestPayment,
};

registerRootComponent(() => (
    <SafeAreaProvider>
        <App services={services} />
        <StandInSheets />
    </SafeAreaProvider>
));
