import { Picture, Row, Stack, Text } from '../ui';

export const VendorLogo = ({ vendor, size = 48, ...props }) => (
    <Picture url={vendor.logoUrl} size={size} icon="storefront-outline" {...props} />
);

/** A small picture beside a title, with lines `above` and beneath it. */
export const PictureHeading = ({ imageUrl, icon, size = 64, above, title, end, children }) => (
    <Row gap={12}>
        <Picture url={imageUrl} size={size} icon={icon} />
        <Stack gap={2} fill>
            {above}
            <Text variant="strong" lines={2}>
                {title}
            </Text>
            {children}
        </Stack>
        {end}
    </Row>
);
