import { ActivityIndicator, View } from 'react-native';
import { colors } from '../../constants/theme';
import { Card } from './Card';
import { Row, Stack } from './Layout';
import { styles } from './styles/Skeleton.styles';

export const Bone = ({ width = '100%', height = 14, style }) => (
    <View style={[styles.bone, { width, height }, style]} />
);

export const Spinner = () => <ActivityIndicator color={colors.brand} aria-label="Loading" />;

export const CardsSkeleton = ({ count = 3, pictureSize = 68 }) => (
    <Stack>
        {Array.from({ length: count }, (_, index) => (
            <Card key={index}>
                <Row gap={12}>
                    <Bone width={pictureSize} height={pictureSize} />
                    <Stack gap={10} fill>
                        <Bone width="35%" height={10} />
                        <Bone width="85%" />
                        <Bone width="55%" height={10} />
                    </Stack>
                </Row>
            </Card>
        ))}
        <Spinner />
    </Stack>
);

export const FormSkeleton = () => (
    <Stack gap={20}>
        {['30%', '45%', '25%', '40%'].map((width) => (
            <Stack key={width} gap={8}>
                <Bone width={width} />
                <Bone height={50} />
            </Stack>
        ))}
        <Spinner />
    </Stack>
);
