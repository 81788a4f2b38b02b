import { countOf } from '@townpick/rules';
import { useState } from 'react';
import { changeSearch, useSearch } from '../../stores/search';
import { OptionSheet } from '../forms';
import { Row, showTotal, Text, TextButton } from '../ui';
import { styles } from './styles/ResultsBar.styles';

const SORTS = [
    { value: 'relevance', label: 'Relevance' },
    { value: 'price', label: 'Lowest price' },
    { value: 'newest', label: 'Newest' },
];

function SearchChoice({ name, title, options, ...button }) {
    const value = useSearch((search) => search[name]);
    const [open, setOpen] = useState(false);
    const { label } = options.find((option) => option.value === value) ?? { label: title };

    function choose(chosen) {
        changeSearch({ [name]: chosen });
        setOpen(false);
    }

    return (
        <>
            <TextButton
                title={label}
                label={`${title}: ${label}`}
                onPress={() => setOpen(true)}
                {...button}
            />
            {open && (
                <OptionSheet
                    {...{ title, options, value }}
                    onChoose={choose}
                    onClose={() => setOpen(false)}
                />
            )}
        </>
    );
}

/** How many offers were found, in which category and in which order. */
export const ResultsBar = ({ found, categories }) => (
    <Row spread wrap gap={0} style={styles.bar}>
        <Row gap={4} style={styles.summary}>
            <Text variant="label" aria-live="polite" style={styles.count}>
                {found ? countOf(showTotal(found), 'offer') : 'Offers'} in
            </Text>
            <SearchChoice
                name="categoryId"
                title="Category"
                options={[{ value: null, label: 'All categories', icon: 'apps' }, ...categories]}
                iconAfter="chevron-down"
            />
        </Row>
        <SearchChoice name="sort" title="Sort by" options={SORTS} icon="swap-vertical" />
    </Row>
);
