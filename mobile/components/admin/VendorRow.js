import { useNavigation } from '@react-navigation/native';
import { countOf } from '@townpick/rules';
import { VENDOR_STATE_TAGS } from '../../constants/labels';
import { useCategories } from '../../hooks/catalog';
import { useCities } from '../../hooks/places';
import { PictureHeading } from '../trust';
import { Button, Caption, Icon, Row, Tag, Touch } from '../ui';

export function VendorHeading({ vendor, end }) {
    const facts = [useCategories().nameOf(vendor.categoryId), useCities().find(vendor.cityId)?.label];
    return (
        <PictureHeading
            imageUrl={vendor.logoUrl}
            icon="storefront-outline"
            size={56}
            title={vendor.name}
            end={end}
        >
            <Caption lines={1}>{facts.filter(Boolean).join(' · ')}</Caption>
            <Row wrap gap={4}>
                <Tag {...VENDOR_STATE_TAGS[vendor.state]} />
                {vendor.openReports > 0 && (
                    <Tag label={countOf(vendor.openReports, 'report')} icon="flag" tone="danger" />
                )}
            </Row>
        </PictureHeading>
    );
}

/** A vendor's heading that opens their record. */
export function VendorRow({ vendor }) {
    const navigation = useNavigation();
    return (
        <Touch onPress={() => navigation.push('VendorRecord', { id: vendor.id })}>
            <VendorHeading
                vendor={vendor}

                end={<Icon name="chevron-forward" color="secondary" />}
            />
        </Touch>
    );
}

/** Opens the vendor's waiting application or edit, where there is one. */
export function VerifyButton({ vendor: { name, verified, review } }) {
    const navigation = useNavigation();
    if (review.status !== 'pending') return null;
    const title = verified ? 'Review edit' : 'Verify';
    return (
        <Button
            title={title}
            label={`${title}: ${name}`}
            icon="shield-checkmark-outline"
            variant="soft"
            compact
            fill
            onPress={() => navigation.push('Submission', { id: review.submissionId })}
        />
    );
}
