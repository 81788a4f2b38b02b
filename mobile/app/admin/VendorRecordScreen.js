import { useState } from 'react';
import {
    AdminFrame,
    HistoryEntry,
    VendorDecisions,
    VendorHeading,
    VersionFacts,
} from '../../components/admin';
import { Button, Caption, Card, LoadedScreen, Notice, PagedList, Section } from '../../components/ui';
import { useHistory, useVendorRecord } from '../../hooks/admin';
import { useVersions } from '../../hooks/useVersions';
import { showDate } from '../../utils/dates';

function VendorRecord({ vendor }) {
    const { ofProfile } = useVersions();
    const [showingProfile, setShowingProfile] = useState(false);
    const { state, reason, appeal, review } = vendor;
    return (
        <AdminFrame
            title="Vendor"
            subtitle={vendor.name}
            scroll={false}
            footer={<VendorDecisions vendor={vendor} />}
        >
            <PagedList
                query={useHistory(vendor.id)}
                header={
                    <>
                        <Card>
                            <VendorHeading vendor={vendor} />
                            <Button
                                title={`${showingProfile ? 'Hide' : 'Show'} profile and documents`}
                                icon="document-text-outline"
                                variant="soft"
                                compact
                                onPress={() => setShowingProfile(!showingProfile)}
                            />
                        </Card>
                        {showingProfile && (
                            <VersionFacts
                                title={
                                    review.status === 'approved'
                                        ? 'As approved'
                                        : 'With changes that are not approved'
                                }
                                version={ofProfile(vendor)}
                            />
                        )}
                        {reason && state !== 'waiting' && (
                            <Notice tone="danger" title={`Why it was ${state}`} message={reason} />
                        )}
                        {appeal?.status === 'open' && (
                            <Notice
                                tone="pending"
                                icon="chatbubble-ellipses-outline"
                                title={`Appeal of ${showDate(appeal.createdAt)}`}
                                message={appeal.message}
                            />
                        )}
                        <Section eyebrow="Every decision" title="History" />
                    </>
                }
                renderItem={(entry) => <HistoryEntry entry={entry} />}
                empty={<Caption>Nothing has been decided about this vendor yet.</Caption>}
            />
        </AdminFrame>
    );
}

export const VendorRecordScreen = ({ route }) => (
    <LoadedScreen title="Vendor" query={useVendorRecord(route.params.id)}>
        {(vendor) => <VendorRecord vendor={vendor} />}
    </LoadedScreen>
);
