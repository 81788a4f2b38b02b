import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { OwnOfferCard, StockSheet } from '../../components/offerEditor';
import { Button, EmptyState, PagedList, Screen } from '../../components/ui';
import { useMyOffers } from '../../hooks/vendor';

export function MyOffersScreen() {
    const navigation = useNavigation();
    const [restocking, setRestocking] = useState(null);
    return (
        <Screen
            title="Your offers"
            subtitle="Newest first"
            scroll={false}
            footer={
                <Button title="New offer" icon="add" onPress={() => navigation.navigate('OfferEditor')} />
            }
        >
            <PagedList
                query={useMyOffers()}
                renderItem={(offer) => (
                    <OwnOfferCard offer={offer} onChangeStock={() => setRestocking(offer)} />
                )}
                empty={
                    <EmptyState
                        icon="pricetags-outline"
                        title="No offers yet"
                        message="Start one below. It stays a draft until you send it for review."
                    />
                }
            />
            {restocking && <StockSheet offer={restocking} onClose={() => setRestocking(null)} />}
        </Screen>
    );
}
