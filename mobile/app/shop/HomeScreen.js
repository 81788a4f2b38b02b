import { useNavigation } from '@react-navigation/native';
import { RefreshControl, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FeedRows, FeedSkeleton, Hero } from '../../components/home';
import {
    Card,
    Chip,
    FloatingBar,
    IconButton,
    ListRow,
    Loaded,
    Page,
    Stack,
    StatusBarShade,
} from '../../components/ui';
import { useFeed } from '../../hooks/catalog';
import { useFollowedLocation, useLocation } from '../../hooks/places';
import { useRefresh } from '../../hooks/useRefresh';
import { styles } from './styles/HomeScreen.styles';

export function HomeScreen() {
    const navigation = useNavigation();
    const { mode, cityId, label } = useLocation();
    const { top } = useSafeAreaInsets();
    const feed = useFeed();
    const refresh = useRefresh(feed);
    useFollowedLocation();
    const pickLocation = () => navigation.navigate('Location');

    return (
        <Page>
            <ScrollView refreshControl={<RefreshControl {...refresh} progressViewOffset={top} />}>
                <Hero banners={feed.data?.banners} />
                <FloatingBar>
                    <Chip
                        icon="location"
                        title={label}
                        label={`Location: ${label}`}
                        iconAfter="chevron-down"
                        onPress={pickLocation}
                        style={styles.location}
                    />
                    <IconButton
                        icon="search"
                        label="Search offers"
                        variant="floating"
                        onPress={() => navigation.navigate('Search')}
                    />
                </FloatingBar>
                <Stack gap={20} padded>
                    {!mode && !cityId && (
                        <Card flush>
                            <ListRow
                                icon="navigate"
                                title="See what's near you"
                                detail="Choose your city"
                                onPress={pickLocation}
                            />
                        </Card>
                    )}
                    <Loaded query={feed} skeleton={<FeedSkeleton />}>
                        {(data) => <FeedRows feed={data} />}
                    </Loaded>
                </Stack>
            </ScrollView>
            <StatusBarShade />
        </Page>
    );
}
