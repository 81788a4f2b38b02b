import { Bone, Spinner, Stack } from '../ui';

export const OfferSkeleton = () => (
    <Stack>
        <Bone height={220} />
        <Bone width="40%" height={10} />
        <Bone width="80%" height={26} />
        <Bone width="45%" height={20} />
        <Bone height={70} />
        <Spinner />
    </Stack>
);
