import { forgetSearches, usePrefs } from '../../stores/prefs';
import { changeSearch } from '../../stores/search';
import { Chip, Rail, TextButton } from '../ui';

export function RecentSearches() {
    const searches = usePrefs((prefs) => prefs.recentSearches);
    if (searches.length === 0) return null;
    return (
        <Rail role="group" aria-label="Recent searches">
            {searches.map((typed) => (
                <Chip key={typed} icon="time-outline" title={typed} onPress={() => changeSearch({ typed })} />
            ))}
            <TextButton title="Clear" label="Clear recent searches" onPress={forgetSearches} />
        </Rail>
    );
}
