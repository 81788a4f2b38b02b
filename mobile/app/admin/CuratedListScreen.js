import { useNavigation } from '@react-navigation/native';
import { AdminFrame } from '../../components/admin';
import { CURATED_LISTS } from '../../components/curation';
import {
    Button,
    Card,
    EmptyState,
    ListRow,
    Loaded,
    MoveButtons,
    Picture,
    Row,
    Stack,
    Tag,
} from '../../components/ui';
import { useEntries, useReorder } from '../../hooks/curation';
import { moved } from '../../utils/lists';
import { styles } from './styles/CuratedListScreen.styles';

const HIDDEN_BECAUSE = {
    switched_off: 'it is switched off',
    ended: 'its last day has passed',
    offer_hidden: 'the offer is not live',
    offer_expired: 'the offer has expired',
    offer_sold_out: 'the offer is sold out',
};

function EntryCard({ list, entry, children }) {
    const navigation = useNavigation();
    const { imageUrl, ...row } = CURATED_LISTS[list].describe(entry);
    return (
        <Card flush>
            <Row gap={0}>
                <Stack fill>
                    <ListRow
                        {...row}
                        start={<Picture url={imageUrl} size={52} />}
                        chevron={!children}
                        onPress={() => navigation.navigate('CuratedEntry', { list, id: entry.id })}
                    />
                </Stack>
                {imageUrl === undefined ? children : <Stack gap={0}>{children}</Stack>}
            </Row>
            {entry.hiddenBecause && (
                <Tag
                    label={`Hidden: ${HIDDEN_BECAUSE[entry.hiddenBecause]}`}
                    icon="eye-off"
                    tone="pending"
                    style={styles.hidden}
                />
            )}
        </Card>
    );
}

export function CuratedListScreen({ route }) {
    const navigation = useNavigation();
    const { list } = route.params;
    const { title, purpose, noun, icon, sortable, describe } = CURATED_LISTS[list];
    const entries = useEntries(list);
    const reorder = useReorder(list);

    const renderEntry = (entry, index, all) => (
        <EntryCard key={entry.id} list={list} entry={entry}>
            {sortable && (
                <MoveButtons
                    title={describe(entry).title}
                    index={index}
                    count={all.length}
                    disabled={reorder.busy || entries.isFetching}
                    onMove={(step) => reorder.start(moved(all, index, step).map(({ id }) => id))}
                />
            )}
        </EntryCard>
    );

    return (
        <AdminFrame
            title={title}
            subtitle={purpose}
            footer={
                <Button
                    title={`Add a ${noun}`}
                    icon="add"
                    onPress={() => navigation.navigate('CuratedEntry', { list })}
                />
            }
        >
            <Loaded query={entries}>
                {({ items }) =>
                    items.length === 0 ? (
                        <EmptyState
                            icon={icon}
                            title="Nothing here yet"
                            message={`Add the first ${noun} below.`}
                        />
                    ) : (
                        <Stack>{items.map(renderEntry)}</Stack>
                    )
                }
            </Loaded>
        </AdminFrame>
    );
}
