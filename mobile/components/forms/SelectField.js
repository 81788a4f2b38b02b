import { useState } from 'react';
import { includesText } from '../../utils/lists';
import { Caption, NotLoaded, RadioRow, RowGroup, SearchBox, Sheet } from '../ui';
import { PickerField } from './PickerField';

const SEARCHABLE_FROM = 12;
const MOST_SHOWN = 40;

/** `options` are `{ value, label, icon? }`. A long list gets a search box. */
export function OptionList({ label, options, value, onChoose }) {
    const [typed, setTyped] = useState('');
    const matches = options.filter((option) => includesText(option.label, typed));
    return (
        <>
            {options.length >= SEARCHABLE_FROM && (
                <SearchBox label="Search the list" value={typed} onChange={setTyped} />
            )}
            {matches.length === 0 ? (
                <Caption center>
                    {typed ? 'Nothing in the list matches.' : 'There is nothing to choose from yet.'}
                </Caption>
            ) : (
                <RowGroup role="radiogroup" aria-label={label}>
                    {matches.slice(0, MOST_SHOWN).map((option) => (
                        <RadioRow
                            key={option.value}
                            icon={option.icon}
                            title={option.label}
                            selected={option.value === value}
                            onPress={() => onChoose(option.value)}
                        />
                    ))}
                </RowGroup>
            )}
            {matches.length > MOST_SHOWN && (
                <Caption center>Search to see the other {matches.length - MOST_SHOWN}.</Caption>
            )}
        </>
    );
}

/** Pass the `query` that the options come from, if any, so that the sheet can wait for it or retry it. */
export const OptionSheet = ({ title, query, onClose, ...list }) => (
    <Sheet title={title} tall={list.options.length >= SEARCHABLE_FROM} onClose={onClose}>
        {query && !query.data ? <NotLoaded query={query} /> : <OptionList label={title} {...list} />}
    </Sheet>
);

export const SelectField = ({ options, query, ...field }) => (
    <PickerField {...field} show={(value) => options.find((option) => option.value === value)?.label}>
        {(picker) => <OptionSheet {...picker} options={options} query={query} />}
    </PickerField>
);
