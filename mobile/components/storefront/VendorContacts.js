import { SOCIAL_NETWORKS } from '@townpick/rules';
import { callPhone, openWebLink, writeEmail } from '../../utils/links';
import { Chip, IconButton, Row } from '../ui';

export const VendorContacts = ({ vendor }) => (
    <Row wrap>
        {vendor.phone && (
            <Chip
                icon="call-outline"
                title="Call"
                label={`Call ${vendor.phone}`}
                onPress={() => callPhone(vendor.phone)}
            />
        )}
        {vendor.email && (
            <Chip
                icon="mail-outline"
                title="E-mail"
                label={`E-mail ${vendor.email}`}
                onPress={() => writeEmail(vendor.email)}
            />
        )}
        {vendor.website && (
            <Chip icon="globe-outline" title="Website" onPress={() => openWebLink(vendor.website)} />
        )}
        {Object.entries(SOCIAL_NETWORKS).map(
            ([network, { name }]) =>
                vendor[network] && (
                    <IconButton
                        key={network}
                        icon={`logo-${network}`}
                        label={name}
                        variant="soft"
                        onPress={() => openWebLink(vendor[network])}
                    />
                ),
        )}
    </Row>
);
