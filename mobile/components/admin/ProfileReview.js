import { useNavigation } from '@react-navigation/native';
import { VENDOR_STATE_TAGS } from '../../constants/labels';
import { useVersions } from '../../hooks/useVersions';
import { Gallery } from '../offers';
import { Card, Notice, Section, TextButton } from '../ui';
import { VendorRow } from './VendorRow';
import { BeforeAndAfter, VersionFacts } from './VersionFields';

const SHARED_DETAILS = { registrationNumber: 'registration number', phone: 'phone' };

function DuplicateWarning({ duplicate: { id, name, state, same } }) {
    const navigation = useNavigation();
    const who = `${name ?? 'A deleted business'} (${VENDOR_STATE_TAGS[state].label.toLowerCase()})`;
    return (
        <Notice
            tone="pending"
            icon="warning-outline"
            title="Possible duplicate"
            message={`${who} has the same ${same.map((detail) => SHARED_DETAILS[detail]).join(' and ')}.`}
        >
            {name && (
                <TextButton
                    title="Open its record"
                    iconAfter="chevron-forward"
                    inline
                    onPress={() => navigation.push('VendorRecord', { id })}
                />
            )}
        </Notice>
    );
}

export function ProfileReview({ submission: { vendor, profile } }) {
    const { ofProfile } = useVersions();
    const { coverUrl, media } = profile.after;
    const pictures = coverUrl ? [{ url: coverUrl, kind: 'image' }, ...media] : media;
    return (
        <>
            <Card>
                <VendorRow vendor={vendor} />
            </Card>
            {profile.duplicates.map((duplicate) => (
                <DuplicateWarning key={duplicate.id} duplicate={duplicate} />
            ))}
            {profile.before && (
                <BeforeAndAfter before={ofProfile(profile.before)} after={ofProfile(profile.after)} />
            )}
            <VersionFacts title="As sent" version={ofProfile(profile.after)} />
            {pictures.length > 0 && (
                <Section title="Cover and gallery">
                    <Card flush>
                        <Gallery media={pictures} title={profile.after.name} />
                    </Card>
                </Section>
            )}
        </>
    );
}
