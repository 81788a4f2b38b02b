import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { styles } from './styles/Picture.styles';

/** A picture, or a placeholder where there is none or it fails. `size` makes it a rounded square. */
export function Picture({
    url,
    headers,
    label = '',
    size,
    icon = 'image-outline',
    style,
    onError,
    ...props
}) {
    const [failedUrl, setFailedUrl] = useState(null);

    function fail() {
        setFailedUrl(url);
        onError?.();
    }

    return (
        <View style={[styles.frame, size && [styles.thumbnail, { width: size, height: size }], style]}>
            {url && url !== failedUrl ? (
                <Image
                    source={{ uri: url, headers }}
                    recyclingKey={url}
                    accessibilityLabel={label}
                    style={StyleSheet.absoluteFill}
                    onError={fail}
                    {...props}
                />
            ) : (
                <Icon name={icon} size={Math.min(40, (size ?? 100) / 2)} color="outline" />
            )}
        </View>
    );
}
