import { useNavigation } from '@react-navigation/native';
import { countOf } from '@townpick/rules';
import { hoursSince, showWait } from '../../utils/dates';
import { PictureHeading } from '../trust';
import { Caption, Card, Icon, Row, Tag, Text } from '../ui';
import { styles } from './styles/QueueCard.styles';

function describe({ kind, subject, isEdit, changeCount }) {
    if (isEdit) return `Edit · ${countOf(changeCount, 'change')}`;
    return { vendors: 'Application', offers: 'New offer', reports: `Reported ${subject}`, appeals: 'Appeal' }[
        kind
    ];
}

function urgencyOf(createdAt) {
    const hours = hoursSince(createdAt);
    if (hours >= 48) return 'danger';
    return hours >= 24 ? 'pending' : 'neutral';
}

const SCREENS = {
    vendors: 'Submission',
    offers: 'Submission',
    reports: 'ReportReview',
    appeals: 'VendorRecord',
};

export function QueueCard({ item, cityName }) {
    const navigation = useNavigation();
    const byline = [item.offerTitle && item.vendorName, cityName, item.onHold && 'On hold'];
    return (
        <Card
            onPress={() =>
                navigation.navigate(SCREENS[item.kind], {
                    id: item.kind === 'appeals' ? item.vendorId : item.id,
                })
            }
            style={styles.card}
        >
            <PictureHeading
                imageUrl={item.imageUrl}
                icon="storefront-outline"
                size={72}
                title={item.offerTitle ?? item.vendorName}
                above={
                    <Row spread wrap gap={2}>
                        <Text variant="tag" color="brand">
                            {describe(item)}
                        </Text>
                        <Tag
                            label={`Waiting ${showWait(item.createdAt)}`}
                            icon="time-outline"
                            tone={urgencyOf(item.createdAt)}
                        />
                    </Row>
                }
            >
                <Row>
                    <Caption fill lines={2}>
                        {byline.filter(Boolean).join(' · ')}
                    </Caption>
                    <Icon name="chevron-forward" color="secondary" />
                </Row>
            </PictureHeading>
        </Card>
    );
}
