import { WEEKDAYS } from '@townpick/rules';
import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { firstOfMonth, localDay, showFullDay, showMonth } from '../../utils/dates';
import { MONDAY_FIRST } from '../../utils/slots';
import { Caption, IconButton, Row, Text, Touch } from '../ui';
import { styles } from './styles/MonthCalendar.styles';

// The library redraws a day only when its own props change, so ours travel by context.
const Settings = createContext(null);

function MonthBar({ month, addMonth }) {
    const { earliest, latest } = useContext(Settings);
    const firstDay = month.toString('yyyy-MM-01');
    return (
        <>
            <Row gap={0} style={styles.monthBar}>
                <Text variant="heading" fill aria-live="polite">
                    {showMonth(firstDay)}
                </Text>
                <IconButton
                    icon="chevron-back"
                    label="Previous month"
                    disabled={firstDay <= earliest}
                    onPress={() => addMonth(-1)}
                />
                <IconButton
                    icon="chevron-forward"
                    label="Next month"
                    disabled={Boolean(latest) && firstDay >= firstOfMonth(latest)}
                    onPress={() => addMonth(1)}
                />
            </Row>
            <Row gap={0} aria-hidden>
                {MONDAY_FIRST.map((weekday) => (
                    <Caption key={weekday} center fill lines={1}>
                        {WEEKDAYS[weekday].slice(0, 3)}
                    </Caption>
                ))}
            </Row>
        </>
    );
}

function Day({ date: { dateString: day, day: number } }) {
    const { chosen, isOpen, onChoose } = useContext(Settings);
    const selected = chosen.includes(day);
    const open = isOpen(day);
    const color = open ? 'brand' : 'secondary';
    return (
        <Touch
            label={`${showFullDay(day)}${selected ? ', chosen' : ''}`}
            disabled={!open}
            onPress={() => onChoose(day)}
            style={styles.day}
        >
            <View
                style={[
                    styles.disc,
                    day === localDay() && styles.today,
                    open && styles.open,
                    selected && styles.selected,
                ]}
            >
                <Text
                    variant={open ? 'strong' : 'body'}
                    color={selected ? 'white' : color}
                    maxFontSizeMultiplier={1.3}
                >
                    {number}
                </Text>
            </View>
        </Touch>
    );
}

const THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

/** Days are YYYY-MM-DD. `chosen` is a list, and `earliest` and `latest` bound the months that can be shown. */
export const MonthCalendar = ({ showing, onMonthChange, ...settings }) => (
    <Settings value={settings}>
        <Calendar
            initialDate={showing}
            firstDay={1}
            hideExtraDays
            theme={THEME}
            style={styles.calendar}
            customHeader={MonthBar}
            dayComponent={Day}
            onMonthChange={({ dateString }) => onMonthChange?.(firstOfMonth(dateString))}
        />
    </Settings>
);
