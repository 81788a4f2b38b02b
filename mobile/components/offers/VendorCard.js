import { useNavigation } from '@react-navigation/native';
import { VendorLogo, VerifiedBadge } from '../trust';
import { Caption, ListRow, Row, RowGroup } from '../ui';

export function VendorCard({ vendor }) {
    const navigation = useNavigation();
    return (
        <RowGroup>
            <ListRow
                start={<VendorLogo vendor={vendor} />}
                title={vendor.name}
                detail={vendor.address}
                onPress={() => navigation.push('VendorPage', { id: vendor.id })}
            />
            <Row padded spread wrap>
                <VerifiedBadge vendor={vendor} spelledOut explains />
                <Caption>Checked by a person</Caption>
            </Row>
        </RowGroup>
    );
}
