import { useNavigation } from '@react-navigation/native';
import { useVersions } from '../../hooks/useVersions';
import { showDate } from '../../utils/dates';
import { firstPictureOf } from '../../utils/lists';
import { OfferPreview, Price } from '../offers';
import { PictureHeading, VerifiedBadge } from '../trust';
import { Caption, Card, Notice, Row, Section, TextButton } from '../ui';
import { BeforeAndAfter, VersionFacts } from './VersionFields';

const EarlierPrices = ({ prices }) => (
    <Section title="Earlier approved prices">
        <Card>
            {prices.map((approved) => (
                <Row key={approved.approvedAt} spread>
                    <Caption>{showDate(approved.approvedAt)}</Caption>
                    <Price offer={approved} />
                </Row>
            ))}
        </Card>
    </Section>
);

export function OfferReview({ submission: { vendor, offer, isEdit, blocked } }) {
    const navigation = useNavigation();
    const { ofOffer } = useVersions();
    const { before, after, earlierPrices } = offer;
    const shown = before ?? after;
    const live = isEdit && !blocked;
    return (
        <>
            <Card>
                <PictureHeading
                    imageUrl={firstPictureOf(shown.media)}
                    size={48}
                    title={shown.title}
                    end={
                        live && (
                            <TextButton
                                title="View live"
                                iconAfter="chevron-forward"
                                onPress={() => navigation.push('Offer', { id: after.id })}
                            />
                        )
                    }
                >
                    <VerifiedBadge vendor={{ ...vendor, verified: vendor.state === 'verified' }} />
                </PictureHeading>
                {live && (
                    <Notice
                        tone="verified"
                        icon="eye-outline"
                        title="The approved version is still live."
                        message="Shoppers see these changes only if you approve."
                    />
                )}
                <OfferPreview version={after} />
            </Card>
            {before && <BeforeAndAfter before={ofOffer(before)} after={ofOffer(after)} />}
            {!isEdit && <VersionFacts title="As sent" version={ofOffer(after)} />}
            {earlierPrices.length > 0 && <EarlierPrices prices={earlierPrices} />}
        </>
    );
}
