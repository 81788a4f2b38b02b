import { OfferRow, OfferSkeleton } from '../../components/offers';
import { VendorContacts, VendorIntro, VendorMap } from '../../components/storefront';
import { VendorLogo } from '../../components/trust';
import {
    EmptyState,
    IconButton,
    LoadedScreen,
    Notice,
    PagedList,
    PicturePage,
    Screen,
    Stack,
    Text,
} from '../../components/ui';
import { useCategories, useOffers, useVendorPage } from '../../hooks/catalog';
import { useOpenSignedIn } from '../../hooks/session';

function FullPage({ vendor }) {
    const openSignedIn = useOpenSignedIn();
    const { nameOf } = useCategories();
    const offers = useOffers({ vendorId: vendor.id });
    const report = () => openSignedIn('Report', { subject: 'vendor', id: vendor.id });
    return (
        <PicturePage
            title={vendor.name}
            end={
                <IconButton
                    icon="flag-outline"
                    label="Report this business"
                    variant="floating"
                    onPress={report}
                />
            }
        >
            {(scrollProps) => (
                <PagedList
                    {...scrollProps}
                    query={offers}
                    hero={<VendorIntro vendor={vendor} />}
                    renderItem={(offer) => <OfferRow offer={offer} categoryName={nameOf(offer.categoryId)} />}
                    empty={
                        <EmptyState
                            icon="pricetags-outline"
                            title="No offers right now"
                            message="Look in again soon, or get in touch with them."
                        />
                    }
                />
            )}
        </PicturePage>
    );
}

/** What is left of a suspended or revoked vendor, so that those with a booking can reach them. */
const BarePage = ({ vendor }) => (
    <Screen title="Business">
        <Stack center>
            <VendorLogo vendor={vendor} size={84} />
            <Text variant="title" center>
                {vendor.name}
            </Text>
        </Stack>
        <Notice
            tone="pending"
            icon="pause-circle-outline"
            title="Not taking bookings right now"
            message="If you have a booking with them, you can still get in touch."
        />
        <VendorContacts vendor={vendor} />
        <VendorMap vendor={vendor} />
    </Screen>
);

export const VendorPageScreen = ({ route }) => (
    <LoadedScreen title="Business" query={useVendorPage(route.params.id)} skeleton={<OfferSkeleton />}>
        {(vendor) => (vendor.verified ? <FullPage vendor={vendor} /> : <BarePage vendor={vendor} />)}
    </LoadedScreen>
);
