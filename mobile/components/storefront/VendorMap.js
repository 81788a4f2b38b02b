import { useState } from 'react';
import { View } from 'react-native';
import { useServices } from '../../services';
import { Card, ListRow } from '../ui';
import { styles } from './styles/VendorMap.styles';

/** The vendor's address, under a map where there is one to show. */
export function VendorMap({ vendor: { lat, lng, address, cityName } }) {
    const { PlaceMap } = useServices();
    const [failed, setFailed] = useState(false);
    return (
        <Card flush>
            {PlaceMap && typeof lat === 'number' && !failed && (
                <View style={styles.map}>
                    <PlaceMap lat={lat} lng={lng} onFail={() => setFailed(true)} />
                </View>
            )}
            <ListRow icon="location" title={address} detail={cityName} />
        </Card>
    );
}
