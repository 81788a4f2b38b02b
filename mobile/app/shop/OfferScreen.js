import { useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TakedownButton } from '../../components/admin';
import { Gallery, OfferDetails, OfferSkeleton, VendorCard } from '../../components/offers';
import { NewestReviews } from '../../components/reviews';
import {
    AmountBar,
    Button,
    Caption,
    Footer,
    LoadedScreen,
    PicturePage,
    Stack,
    TextButton,
} from '../../components/ui';
import { radii } from '../../constants/theme';
import { useOffer } from '../../hooks/catalog';
import { useUsableMethods } from '../../hooks/checkout';
import { useOpenSignedIn } from '../../hooks/session';
import { useMyBusiness } from '../../hooks/vendor';
import { useOffline } from '../../stores/connection';
import { noteViewedOffer } from '../../stores/prefs';
import { useUser } from '../../stores/session';
import { showMoney } from '../../utils/money';
import { styles } from './styles/OfferScreen.styles';

function useObstacle(offer, usableMethods) {
    const offline = useOffline();
    const myBusiness = useMyBusiness().data;
    if (offer.expired) return 'This offer has ended.';
    if (offer.soldOut) return 'This offer has sold out.';
    if (myBusiness?.id === offer.vendorId) return 'This is your own offer.';
    if (usableMethods.length === 0) return 'This offer is paid online, which is not available right now.';
    return offline && 'You can book again once you are back online.';
}

function Offer({ offer }) {
    const { top } = useSafeAreaInsets();
    const openSignedIn = useOpenSignedIn();
    const isAdmin = useUser()?.role === 'admin';
    const usableMethods = useUsableMethods(offer);
    const obstacle = useObstacle(offer, usableMethods);
    const { id } = offer;
    const [action, form, unit] =
        offer.type === 'product' ? ['Order', 'OrderForm', 'Per item'] : ['Book', 'BookingForm', 'Per person'];

    useEffect(() => void noteViewedOffer(id), [id]);

    return (
        <PicturePage title={offer.title}>
            {(scrollProps) => (
                <>
                    <ScrollView {...scrollProps}>
                        <Gallery
                            media={offer.media}
                            title={offer.title}
                            topInset={top}
                            bottomInset={radii.sheet}
                        />
                        <Stack gap={16} padded style={styles.panel}>
                            <OfferDetails offer={offer} usableMethods={usableMethods} />
                            <VendorCard vendor={offer.vendor} />
                            <NewestReviews offer={offer} />
                            {isAdmin ? (
                                <TakedownButton offer={offer} />
                            ) : (
                                <TextButton
                                    title="Report this offer"
                                    icon="flag-outline"
                                    color="secondary"
                                    onPress={() => openSignedIn('Report', { subject: 'offer', id })}
                                />
                            )}
                        </Stack>
                    </ScrollView>

                    <Footer>
                        {obstacle && <Caption>{obstacle}</Caption>}
                        <AmountBar label={unit} amount={showMoney(offer.price, offer.currency)}>
                            <Button
                                title={action}
                                iconAfter="arrow-forward"
                                fill
                                disabled={Boolean(obstacle)}
                                onPress={() => openSignedIn(form, { id })}
                            />
                        </AmountBar>
                    </Footer>
                </>
            )}
        </PicturePage>
    );
}

export const OfferScreen = ({ route }) => (
    <LoadedScreen title="Offer" query={useOffer(route.params.id)} skeleton={<OfferSkeleton />}>
        {(offer) => <Offer offer={offer} />}
    </LoadedScreen>
);
