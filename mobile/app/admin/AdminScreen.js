import { useNavigation } from '@react-navigation/native';
import { AdminFrame } from '../../components/admin';
import { CURATED_LISTS } from '../../components/curation';
import { ListRow, RowGroup, Section, showTotal, Tag } from '../../components/ui';
import { useFailingRefunds, useQueueCounts } from '../../hooks/admin';

export function AdminScreen() {
    const navigation = useNavigation();
    const { total: waiting } = useQueueCounts();
    const refunds = useFailingRefunds().data;
    return (
        <AdminFrame title="Admin" subtitle="Verify and curate">
            <Section eyebrow="Keep the promise" title="Checks">
                <RowGroup>
                    <ListRow
                        icon="file-tray-full-outline"
                        title="Review queue"
                        detail="Vendors, offers, reports and appeals"
                        end={waiting > 0 && <Tag label={waiting} tone="solid" />}
                        onPress={() => navigation.navigate('Queue')}
                    />
                    <ListRow
                        icon="storefront-outline"
                        title="Vendors"
                        detail="Verify, suspend and read the history"
                        onPress={() => navigation.navigate('VendorList')}
                    />
                    <ListRow
                        icon="card-outline"
                        title="Failing refunds"
                        detail="Money that has not gone back yet"
                        end={refunds?.total > 0 && <Tag label={showTotal(refunds)} tone="danger" />}
                        onPress={() => navigation.navigate('Refunds')}
                    />
                </RowGroup>
            </Section>
            <Section eyebrow="What shoppers see" title="Curation">
                <RowGroup>
                    {Object.entries(CURATED_LISTS).map(([list, { icon, title, purpose }]) => (
                        <ListRow
                            key={list}
                            icon={icon}
                            title={title}
                            detail={purpose}
                            onPress={() => navigation.navigate('CuratedList', { list })}
                        />
                    ))}
                </RowGroup>
            </Section>
        </AdminFrame>
    );
}
