import { useNavigation } from '@react-navigation/native';
import { VendorLogo } from '../../components/trust';
import { ListRow, Loaded, LoadedScreen, RowGroup, Screen } from '../../components/ui';
import { SetupChecklist, Standing, StatTiles, TilesSkeleton } from '../../components/vendor';
import { useDashboard, useMyBusiness } from '../../hooks/vendor';

function VendorArea({ vendor }) {
    const navigation = useNavigation();
    return (
        <Screen title="Vendor area" subtitle={vendor.name} end={<VendorLogo vendor={vendor} size={44} />}>
            <Standing vendor={vendor} />
            <Loaded query={useDashboard()} skeleton={<TilesSkeleton />}>
                {(counts) => (
                    <>
                        {(vendor.verified || counts.hasPublished) && <StatTiles counts={counts} />}
                        {vendor.state !== 'suspended' && (
                            <SetupChecklist vendor={vendor} hasPublished={counts.hasPublished} />
                        )}
                    </>
                )}
            </Loaded>
            <RowGroup>
                <ListRow
                    icon="file-tray-outline"
                    title="Incoming"
                    detail="Reservations and orders to serve"
                    onPress={() => navigation.navigate('Incoming')}
                />
                <ListRow
                    icon="pricetags-outline"
                    title="Your offers"
                    detail="Create, edit and restock"
                    onPress={() => navigation.navigate('MyOffers')}
                />
                <ListRow
                    icon="storefront-outline"
                    title="Business profile"
                    detail="Pictures, contacts and links"
                    onPress={() => navigation.navigate('BusinessProfile')}
                />
                {vendor.verified && (
                    <ListRow
                        icon="eye-outline"
                        title="View your page"
                        detail="As shoppers see it"
                        onPress={() => navigation.navigate('VendorPage', { id: vendor.id })}
                    />
                )}
            </RowGroup>
        </Screen>
    );
}

export const VendorAreaScreen = () => (
    <LoadedScreen title="Vendor area" query={useMyBusiness()}>
        {(vendor) => <VendorArea vendor={vendor} />}
    </LoadedScreen>
);
