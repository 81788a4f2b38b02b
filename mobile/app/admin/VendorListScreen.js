import { countOf } from '@townpick/rules';
import { useState } from 'react';
import { AdminFrame, SuspendButton, VendorRow, VerifyButton } from '../../components/admin';
import {
    Card,
    ChoiceChips,
    EmptyState,
    PagedList,
    Rail,
    Row,
    SearchBox,
    showTotal,
} from '../../components/ui';
import { VENDOR_STATE_TAGS } from '../../constants/labels';
import { useVendorList } from '../../hooks/admin';
import { useSettled } from '../../hooks/useSettled';

const STATES = [
    { value: null, label: 'All' },
    ...Object.entries(VENDOR_STATE_TAGS).map(([value, { label }]) => ({ value, label })),
];

export function VendorListScreen() {
    const [typed, setTyped] = useState('');
    const [state, setState] = useState(null);
    const vendors = useVendorList({ q: useSettled(typed), state });

    return (
        <AdminFrame
            title="Vendors"
            subtitle={vendors.data && countOf(showTotal(vendors.data), 'vendor')}
            scroll={false}
        >
            <PagedList
                query={vendors}
                header={
                    <>
                        <SearchBox label="Name or registration number" value={typed} onChange={setTyped} />
                        <Rail role="radiogroup" aria-label="State">
                            <ChoiceChips options={STATES} value={state} onChange={setState} />
                        </Rail>
                    </>
                }
                renderItem={(vendor) => (
                    <Card>
                        <VendorRow vendor={vendor} />
                        {vendor.status === 'active' && (
                            <Row key={vendor.id}>
                                <VerifyButton vendor={vendor} />
                                <SuspendButton vendor={vendor} variant="outline" compact />
                            </Row>
                        )}
                    </Card>
                )}
                empty={
                    <EmptyState
                        icon="storefront-outline"
                        title="No vendors found"
                        message="Try another name or state."
                    />
                }
            />
        </AdminFrame>
    );
}
