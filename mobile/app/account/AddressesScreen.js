import { useNavigation } from '@react-navigation/native';
import { Button, EmptyState, ListRow, Loaded, RowGroup, Screen } from '../../components/ui';
import { useAddresses } from '../../hooks/account';
import { useCities } from '../../hooks/places';

export function AddressesScreen() {
    const navigation = useNavigation();
    const { find } = useCities();
    return (
        <Screen
            title="Saved addresses"
            subtitle="For your orders"
            footer={
                <Button title="Add an address" icon="add" onPress={() => navigation.navigate('Address')} />
            }
        >
            <Loaded query={useAddresses()}>
                {({ items }) =>
                    items.length === 0 ? (
                        <EmptyState
                            icon="location-outline"
                            title="No saved addresses"
                            message="Add one, and it fills the Order form with one tap."
                        />
                    ) : (
                        <RowGroup>
                            {items.map(({ id, label, recipient, address, cityId }) => (
                                <ListRow
                                    key={id}
                                    icon="location-outline"
                                    title={label || recipient}
                                    detail={[address, find(cityId)?.label].filter(Boolean).join(', ')}
                                    onPress={() => navigation.navigate('Address', { id })}
                                />
                            ))}
                        </RowGroup>
                    )
                }
            </Loaded>
        </Screen>
    );
}
