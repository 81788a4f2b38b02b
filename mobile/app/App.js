import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashGuard, OfflineBar } from '../components/shell';
import { Overlays, PhoneColumn } from '../components/ui';
import { createQueryClient, offlineCache } from '../hooks/queryClient';
import { endSession } from '../hooks/session';
import { useStartup } from '../hooks/useStartup';
import { Services, useServices } from '../services';
import { Navigation, openSignIn } from './Navigation';
import { styles } from './styles/App.styles';

function ServerData({ children }) {
    const { crashReports, tokenStore } = useServices();
    const [client] = useState(() =>
        createQueryClient({
            crashReports,
            onSignedOut(queryClient) {
                endSession(queryClient, tokenStore).then(openSignIn);
            },
        }),
    );
    return (
        <PersistQueryClientProvider
            client={client}
            persistOptions={offlineCache}
            onSuccess={() => client.invalidateQueries()}
        >
            {children}
        </PersistQueryClientProvider>
    );
}

export function App({ services }) {
    if (!useStartup(services.tokenStore)) return null;
    return (
        <Services value={services}>
            <StatusBar style="light" />
            <SafeAreaProvider style={styles.backdrop}>
                <PhoneColumn>
                    {/* A damaged cache could be the cause of a crash, so the app restarts without it. */}
                    <CrashGuard
                        onCrash={services.crashReports.reportCrash}
                        beforeRestart={offlineCache.persister.removeClient}
                    >
                        <ServerData>
                            <OfflineBar />
                            {/* Measures again, since the bar and the keyboard take the place of an inset. */}
                            <SafeAreaProvider>
                                <Navigation />
                                <Overlays />
                            </SafeAreaProvider>
                        </ServerData>
                    </CrashGuard>
                </PhoneColumn>
            </SafeAreaProvider>
        </Services>
    );
}
