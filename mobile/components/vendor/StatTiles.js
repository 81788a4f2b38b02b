import { useNavigation } from '@react-navigation/native';
import { countOf } from '@townpick/rules';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { gradients } from '../../constants/theme';
import { showWait } from '../../utils/dates';
import { Bone, Caption, Icon, Row, Stack, Text, Touch } from '../ui';
import { styles } from './styles/StatTiles.styles';

const Tile = ({ icon, color, figure, title, detail, onPress }) => (
    <Touch label={`${title}: ${figure}. ${detail}`} onPress={onPress} style={styles.tile}>
        <LinearGradient {...gradients.tile} style={StyleSheet.absoluteFill} />
        <Row spread>
            <View style={styles.disc}>
                <Icon name={icon} size={16} color={color} />
            </View>
            <Text variant="display" color="white">
                {figure}
            </Text>
        </Row>
        <Row gap={0}>
            <Stack gap={0} fill>
                <Text variant="strong" color="white">
                    {title}
                </Text>
                <Caption color="onNight" style={styles.detail}>
                    {detail}
                </Caption>
            </Stack>
            <Icon name="chevron-forward" size={16} color="onNight" />
        </Row>
    </Touch>
);

export function StatTiles({ counts }) {
    const navigation = useNavigation();
    const { toConfirm, waitingSince, confirmed, liveOffers, offersInReview, ratingAvg, ratingCount } = counts;
    const openIncoming = () => navigation.navigate('Incoming');
    const openOffers = () => navigation.navigate('MyOffers');
    return (
        <View style={styles.grid}>
            <Tile
                icon="time"
                color="star"
                figure={toConfirm}
                title="To confirm"
                detail={waitingSince ? `Oldest waiting ${showWait(waitingSince)}` : 'Nobody is waiting'}
                onPress={openIncoming}
            />
            <Tile
                icon="calendar"
                color="sky"
                figure={confirmed}
                title="Confirmed"
                detail="Still to serve"
                onPress={openIncoming}
            />
            <Tile
                icon="pricetag"
                color="sky"
                figure={liveOffers}
                title="Live offers"
                detail={`${offersInReview || 'None'} in review`}
                onPress={openOffers}
            />
            <Tile
                icon="star"
                color="star"
                figure={ratingCount ? ratingAvg.toFixed(1) : '–'}
                title="Review score"
                detail={ratingCount ? `From ${countOf(ratingCount, 'review')}` : 'No reviews yet'}
                onPress={openOffers}
            />
        </View>
    );
}

export const TilesSkeleton = () => (
    <View style={styles.grid}>
        {[1, 2, 3, 4].map((tile) => (
            <Bone key={tile} width="47%" height={100} />
        ))}
    </View>
);
