import { readKeyword } from '@townpick/rules';
import { useState } from 'react';
import { useOffers } from '../../hooks/catalog';
import { useSettled } from '../../hooks/useSettled';
import { showPrice } from '../../utils/money';
import { PickerField } from '../forms';
import { Button, Caption, ListRow, Loaded, Picture, RowGroup, SearchBox, Sheet } from '../ui';

function OfferSearchSheet({ none, onChoose, onClose }) {
    const [typed, setTyped] = useState('');
    const offers = useOffers({ q: readKeyword(useSettled(typed)).value });
    return (
        <Sheet title="Choose an offer" subtitle="Live offers only" tall onClose={onClose}>
            <SearchBox label="Search offers" value={typed} onChange={setTyped} />
            {none && <Button title={none} variant="outline" compact onPress={() => onChoose(null)} />}
            <Loaded query={offers}>
                {({ items }) =>
                    items.length === 0 ? (
                        <Caption center>No live offer matches.</Caption>
                    ) : (
                        <RowGroup>
                            {items.map((offer) => (
                                <ListRow
                                    key={offer.id}
                                    start={<Picture url={offer.imageUrl} size={48} />}
                                    title={offer.title}
                                    detail={`${offer.vendor.name} · ${showPrice(offer.price, offer.currency)}`}
                                    onPress={() => onChoose(offer)}
                                />
                            ))}
                        </RowGroup>
                    )
                }
            </Loaded>
            {offers.hasNextPage && (
                <Button
                    title="Load more"
                    variant="soft"
                    compact
                    busy={offers.isFetching}
                    onPress={offers.fetchNextPage}
                />
            )}
        </Sheet>
    );
}

/** A live offer, found by searching. The form holds the offer itself. */
export const OfferField = ({ none, ...field }) => (
    <PickerField {...field} icon="search" placeholder={none} show={(offer) => offer?.title}>
        {(picker) => <OfferSearchSheet {...picker} none={none} />}
    </PickerField>
);
