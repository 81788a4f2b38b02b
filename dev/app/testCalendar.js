import { Button, Card, Fact, IconBadge, Sheet } from '@townpick/mobile/components/ui';
import { showFullDay, showTime } from '@townpick/mobile/utils/dates';
import { showStandInSheet } from './StandInSheets';

const showMoment = (instant) => `${showFullDay(instant)}, ${showTime(instant)}`;

export const testCalendar = {
    addEvent: ({ title, startsAt, endsAt, place, notes }) =>
        showStandInSheet((finish) => (
            <Sheet
                title="Test calendar"
                subtitle="A phone opens its own calendar with this event"
                start={<IconBadge name="calendar" size={52} square />}
                onClose={finish}
            >
                <Card>
                    <Fact label="Event">{title}</Fact>
                    <Fact label="Starts">{showMoment(startsAt)}</Fact>
                    <Fact label="Ends">{showMoment(endsAt)}</Fact>
                    <Fact label="Place">{place}</Fact>
                    <Fact label="Notes">{notes}</Fact>
                </Card>
                <Button title="Done" onPress={finish} />
            </Sheet>
        )),
};
