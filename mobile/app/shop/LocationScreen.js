import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OptionList } from '../../components/forms';
import { Loaded, Notice, RadioCard, Screen, Section, Spinner, Stack } from '../../components/ui';
import { useCities, useLocating, useLocation } from '../../hooks/places';
import { showToast } from '../../stores/overlays';
import { chooseLocation } from '../../stores/prefs';

const FAR_KM = 50;

export function LocationScreen() {
    const navigation = useNavigation();
    const current = useLocation();
    const cities = useCities();
    const [mode, setMode] = useState(current.mode ?? (current.cityId ? 'manual' : 'all'));
    const [unavailable, setUnavailable] = useState(false);

    function choose(chosenMode, cityId) {
        chooseLocation(chosenMode, cityId);
        navigation.goBack();
    }

    const { locate, stop, locating } = useLocating((city) => {
        if (city) {
            if (city.distanceKm > FAR_KM)
                showToast(`Our nearest city is ${city.label}, ${Math.round(city.distanceKm)} km away`);
            return choose('auto', city.id);
        }
        if (current.mode === 'auto') chooseLocation('manual', current.cityId);
        setUnavailable(true);
        setMode('manual');
    });

    const choice = (value, then) => ({
        selected: mode === value,
        onPress() {
            stop();
            setMode(value);
            setUnavailable(false);
            then?.();
        },
    });

    return (
        <Screen title="Location" subtitle="Where should we look for deals?">
            <Stack role="radiogroup" aria-label="Location">
                <RadioCard
                    icon="navigate-outline"
                    title="Automatic"
                    detail={
                        current.mode === 'auto'
                            ? `Now showing ${current.label}`
                            : 'Use the city nearest to me'
                    }
                    end={locating ? <Spinner /> : undefined}
                    {...choice('auto', locate)}
                />
                <RadioCard
                    icon="earth-outline"
                    title="All locations"
                    detail="See offers from everywhere"
                    {...choice('all', () => choose('all'))}
                />
                <RadioCard
                    icon="business-outline"
                    title="A city or area"
                    detail="Choose from the list"
                    {...choice('manual')}
                />
            </Stack>
            {unavailable && <Notice tone="danger" message="Location unavailable — choose a city" />}
            {mode === 'manual' && (
                <Section title="Cities and areas">
                    <Loaded query={cities.query}>
                        {() => (
                            <OptionList
                                label="Cities and areas"
                                options={cities.options}
                                value={current.cityId}
                                onChoose={(cityId) => choose('manual', cityId)}
                            />
                        )}
                    </Loaded>
                </Section>
            )}
        </Screen>
    );
}
