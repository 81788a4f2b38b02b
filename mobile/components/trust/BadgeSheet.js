import { useNavigation } from '@react-navigation/native';
import { VENDOR_CHECKS } from '@townpick/rules';
import { CHECK_LABELS } from '../../constants/labels';
import { useVendorPage } from '../../hooks/catalog';
import { useOpenSignedIn } from '../../hooks/session';
import { showDate, showShortDate } from '../../utils/dates';
import {
    Button,
    CardsSkeleton,
    Icon,
    IconBadge,
    ListRow,
    Loaded,
    Notice,
    RowGroup,
    Sheet,
    Stack,
    Tag,
    TextButton,
} from '../ui';

const CheckList = ({ checks }) => (
    <RowGroup>
        {VENDOR_CHECKS.map((check) => (
            <ListRow
                key={check}
                start={<Icon name={CHECK_LABELS[check].icon} size={22} color="brand" />}
                title={CHECK_LABELS[check].label}
                detail={CHECK_LABELS[check].proof}
                end={<Tag label={showShortDate(checks[check])} icon="checkmark-circle" tone="verified" />}
            />
        ))}
    </RowGroup>
);

export const lastChecked = (checks) => showDate(Object.values(checks).sort().at(-1));

export function BadgeSheet({ vendorId, onClose }) {
    const navigation = useNavigation();
    const openSignedIn = useOpenSignedIn();
    const page = useVendorPage(vendorId);
    const checks = page.data?.checks;

    const closeThen = (go) => () => {
        onClose();
        go();
    };

    return (
        <Sheet
            title="Verified by Townpick"
            subtitle={checks && `Last checked ${lastChecked(checks)}`}
            start={<IconBadge name="shield-checkmark" tone="verified" size={52} square />}
            onClose={onClose}
        >
            <Loaded query={page} skeleton={<CardsSkeleton count={2} pictureSize={40} />}>
                {() =>
                    checks ? (
                        <CheckList checks={checks} />
                    ) : (
                        <Notice tone="pending" message="This business no longer has the badge." />
                    )
                }
            </Loaded>
            <Notice
                icon="ribbon-outline"
                title="This badge can't be bought"
                message="Our team makes each check, and removes the badge if one no longer holds."
            />
            <Stack gap={4}>
                <Button title="Done" onPress={onClose} />
                <TextButton
                    title="How we check and rank"
                    onPress={closeThen(() => navigation.navigate('HowWeCheck'))}
                />
                <TextButton
                    title="Report this business"
                    icon="flag-outline"
                    color="danger"
                    onPress={closeThen(() => openSignedIn('Report', { subject: 'vendor', id: vendorId }))}
                />
            </Stack>
        </Sheet>
    );
}
