import { useState } from 'react';
import { View } from 'react-native';
import { Caption, Icon, Row, Tag, Touch } from '../ui';
import { BadgeSheet } from './BadgeSheet';
import { styles } from './styles/VerifiedBadge.styles';

const WORDS = 'Verified by Townpick';

/**
 * The badge of `vendor`, shown only while they are verified: a mark after their name, or with
 * `spelledOut` a pill of its own. With `explains`, a tap shows what was checked.
 */
export function VerifiedBadge({ vendor, spelledOut, explains, onPicture }) {
    const [open, setOpen] = useState(false);
    const badge = spelledOut ? (
        vendor.verified && <Tag label={WORDS} icon="checkmark-circle" tone="verified" />
    ) : (
        <Row gap={4}>
            <Caption lines={1} {...(onPicture && { variant: 'eyebrow', color: 'white' })}>
                {vendor.name}
            </Caption>
            {vendor.verified && (
                <View accessible role="img" aria-label={WORDS}>
                    <Icon name="checkmark-circle" size={15} color={onPicture ? 'white' : 'verified'} />
                </View>
            )}
        </Row>
    );
    if (!explains || !vendor.verified) return badge;
    return (
        <>
            <Touch
                label={`${vendor.name}: ${WORDS}. See what was checked`}
                onPress={() => setOpen(true)}
                style={styles.target}
            >
                {badge}
            </Touch>
            {open && <BadgeSheet vendorId={vendor.id} onClose={() => setOpen(false)} />}
        </>
    );
}
