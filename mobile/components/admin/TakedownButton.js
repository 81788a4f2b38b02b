import { useNavigation } from '@react-navigation/native';
import { useTakedown } from '../../hooks/admin';
import { ReasonButton } from '../forms';

/** Takes an offer down, and leaves the screen that was about it. */
export function TakedownButton({ offer, ...button }) {
    const navigation = useNavigation();
    const takedown = useTakedown(offer.id);
    const sheet = {
        title: 'Take this offer down?',
        subtitle: offer.title,
        message: 'It leaves the app at once. Its bookings stand.',
        readBy: 'the vendor',
        action: 'Take offer down',
        onSubmit: takedown.run,
        onDone: navigation.goBack,
    };
    return <ReasonButton title="Take down" icon="ban" sheet={sheet} {...button} />;
}
