import { useState } from 'react';
import { useCategories } from '../../hooks/catalog';
import { useCities } from '../../hooks/places';
import { Button, Sheet } from '../ui';
import { Gallery } from './Gallery';
import { OfferDetails } from './OfferDetails';
import { styles } from './styles/OfferPreview.styles';

function PreviewSheet({ version, onClose }) {
    const categoryName = useCategories().nameOf(version.categoryId);
    const cityName = useCities().find(version.cityId)?.label;
    return (
        <Sheet title="Preview" subtitle="As shoppers will see it" tall onClose={onClose}>
            <Gallery media={version.media} title={version.title} style={styles.gallery} />
            <OfferDetails offer={{ ...version, categoryName, cityName }} />
        </Sheet>
    );
}

/** A button that shows an unapproved version of an offer with the parts of the public page. */
export function OfferPreview({ version }) {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button
                title="Preview as a shopper"
                icon="eye-outline"
                variant="soft"
                compact
                onPress={() => setOpen(true)}
            />
            {open && <PreviewSheet version={version} onClose={() => setOpen(false)} />}
        </>
    );
}
