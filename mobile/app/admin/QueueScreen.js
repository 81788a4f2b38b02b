import { countOf } from '@townpick/rules';
import { useState } from 'react';
import { AdminFrame, QueueCard } from '../../components/admin';
import { ChoiceChips, EmptyState, PagedList, Row } from '../../components/ui';
import { useQueue, useQueueCounts } from '../../hooks/admin';
import { useCities } from '../../hooks/places';

const KINDS = { vendors: 'Vendors', offers: 'Offers', reports: 'Reports', appeals: 'Appeals' };

export function QueueScreen() {
    const [kind, setKind] = useState(null);
    const { counts, total } = useQueueCounts();
    const { find } = useCities();
    const options = Object.entries(KINDS).map(([value, label]) => ({ value, label, count: counts?.[value] }));

    return (
        <AdminFrame
            title="Review queue"
            subtitle={counts && `${countOf(total, 'item')} waiting`}
            scroll={false}
        >
            <PagedList
                query={useQueue(kind)}
                header={
                    <Row wrap role="radiogroup" aria-label="Kind">
                        <ChoiceChips
                            options={[{ value: null, label: 'All' }, ...options]}
                            value={kind}
                            onChange={setKind}
                        />
                    </Row>
                }
                renderItem={(item) => <QueueCard item={item} cityName={find(item.cityId)?.name} />}
                empty={
                    <EmptyState
                        icon="checkmark-done"
                        tone="verified"
                        title="All clear"
                        message="Nothing is waiting here. New work appears as it is sent."
                    />
                }
            />
        </AdminFrame>
    );
}
