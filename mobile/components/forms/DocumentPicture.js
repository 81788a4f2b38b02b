import { useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { useSession } from '../../stores/session';
import { Button, Picture, Sheet, Touch } from '../ui';
import { styles } from './styles/DocumentPicture.styles';

/** A private document's thumbnail, which opens it. It is fetched with the token and never cached. */
export function DocumentPicture({ url, title, size }) {
    const token = useSession((session) => session.token);
    const headers = useMemo(() => ({ Authorization: `Bearer ${token}` }), [token]);
    const [open, setOpen] = useState(false);
    const [zoomed, setZoomed] = useState(false);
    const picture = { url, headers, label: title, cachePolicy: 'none', icon: 'document-text-outline' };
    return (
        <>
            <Touch label={`Open ${title}`} onPress={() => setOpen(true)}>
                <Picture {...picture} size={size} style={styles.thumbnail} />
            </Touch>
            {open && (
                <Sheet
                    title={title}
                    subtitle="Only the owner and admins can see this"
                    tall
                    onClose={() => setOpen(false)}
                >
                    <Button
                        title={zoomed ? 'Fit to screen' : 'Zoom in'}
                        icon="search"
                        variant="soft"
                        compact
                        onPress={() => setZoomed(!zoomed)}
                    />
                    <ScrollView
                        horizontal
                        tabIndex={0}
                        contentContainerStyle={zoomed ? styles.zoomed : styles.fitted}
                    >
                        <Picture
                            {...picture}
                            contentFit="contain"
                            allowDownscaling={false}
                            style={styles.page}
                        />
                    </ScrollView>
                </Sheet>
            )}
        </>
    );
}
