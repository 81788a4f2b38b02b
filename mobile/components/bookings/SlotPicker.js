import { countOf } from '@townpick/rules';
import { isInOtherZone, localDay, showDay, showMonth } from '../../utils/dates';
import { Field, MonthCalendar, useField } from '../forms';
import { Bone, Caption, Card, Loaded, Notice, Row, Text, Touch } from '../ui';
import { styles } from './styles/SlotPicker.styles';

function SlotButton({ slot: { time, remaining }, selected, onPress }) {
    const full = remaining === 0;
    const places = full ? 'Full' : `${countOf(remaining, 'place')} left`;
    const color = full ? 'secondary' : 'ink';
    return (
        <Touch
            role="radio"
            label={`${time}, ${places}`}
            aria-checked={selected}
            disabled={full}
            onPress={onPress}
            style={[styles.slot, full && styles.full, selected && styles.selected]}
        >
            <Text variant="strong" color={selected ? 'white' : color}>
                {time}
            </Text>
            <Caption color={selected ? 'white' : 'secondary'} center style={styles.places}>
                {places}
            </Caption>
        </Touch>
    );
}

/** The calendar and the chosen day's times, for the state of `useSlotChoice`. */
export function SlotPicker({ offer, form, choice }) {
    const { availability, month, earliest, openDays, date, slotsOfDay, slot } = choice;
    const { error } = useField({ form, name: 'time', read: () => (slot ? {} : { error: 'Choose a time.' }) });
    const zoneNote = slotsOfDay.some(isInOtherZone) ? ` · ${offer.cityName} time` : '';
    return (
        <>
            <Card style={styles.calendar}>
                <MonthCalendar
                    showing={month}
                    earliest={earliest}
                    latest={localDay(offer.expiresAt)}
                    chosen={[date]}
                    isOpen={(day) => openDays.includes(day)}
                    onChoose={choice.chooseDate}
                    onMonthChange={choice.showMonth}
                />
            </Card>
            <Field label="Time" note={date && showDay(date) + zoneNote} error={!slot && error}>
                <Loaded query={availability} skeleton={<Bone height={56} />}>
                    {() =>
                        date ? (
                            <Row wrap role="radiogroup" aria-label="Time">
                                {slotsOfDay.map((option) => (
                                    <SlotButton
                                        key={option.time}
                                        slot={option}
                                        selected={option === slot}
                                        onPress={() => choice.chooseSlot(option)}
                                    />
                                ))}
                            </Row>
                        ) : (
                            <Notice
                                tone="neutral"
                                message={`No times are free in ${showMonth(month)}. Try another month.`}
                            />
                        )
                    }
                </Loaded>
            </Field>
        </>
    );
}
