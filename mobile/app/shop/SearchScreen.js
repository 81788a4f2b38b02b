import { readKeyword } from '@townpick/rules';
import { useState } from 'react';
import { OfferRow } from '../../components/offers';
import {
    ActiveFilters,
    filtersInForce,
    FiltersSheet,
    RecentSearches,
    ResultsBar,
} from '../../components/search';
import {
    Caption,
    CardsSkeleton,
    Chip,
    EmptyState,
    HeaderBand,
    Page,
    PagedList,
    Row,
    SearchBox,
} from '../../components/ui';
import { useCategories, useSearchResults } from '../../hooks/catalog';
import { useLocation } from '../../hooks/places';
import { noteSearch } from '../../stores/prefs';
import { changeSearch, NO_FILTERS, setFilters, useFilters, useSearch } from '../../stores/search';
import { styles } from './styles/SearchScreen.styles';

export function SearchScreen() {
    const { typed, categoryId } = useSearch();
    const filters = useFilters();
    const { results, keywordProblem, searchKey } = useSearchResults();
    const { city, placeOf } = useLocation();
    const categories = useCategories();
    const [filtering, setFiltering] = useState(false);

    const filterCount = filtersInForce(filters).length;
    const keyword = readKeyword(typed).value;
    const rememberKeyword = () => keyword && noteSearch(keyword);

    function clearFilters() {
        // Where no filter is left to blame, the keyword is.
        changeSearch(filterCount > 0 || categoryId ? { categoryId: null } : { typed: '' });
        setFilters(NO_FILTERS);
    }

    return (
        <Page>
            <HeaderBand>
                <Row>
                    <SearchBox
                        label="Search offers"
                        value={typed}
                        onChange={(text) => changeSearch({ typed: text })}
                        onSubmitEditing={rememberKeyword}
                        fill
                    />
                    <Chip
                        icon="options-outline"
                        title="Filters"
                        count={filterCount}
                        onPress={() => setFiltering(true)}
                        style={styles.filters}
                    />
                </Row>
            </HeaderBand>
            <PagedList
                key={searchKey}
                query={results}
                header={
                    <>
                        {keywordProblem && <Caption>{keywordProblem}</Caption>}
                        {typed === '' && <RecentSearches />}
                        <ActiveFilters filters={filters} currency={city?.currency} />
                        <ResultsBar found={results.data} categories={categories.options} />
                    </>
                }
                renderItem={(offer) => (
                    <OfferRow
                        offer={offer}
                        categoryName={categories.nameOf(offer.categoryId)}
                        place={placeOf(offer)}
                        onOpen={rememberKeyword}
                    />
                )}
                skeleton={<CardsSkeleton count={4} pictureSize={92} />}
                empty={
                    <EmptyState
                        icon="search-outline"
                        title="No matches"
                        message={`Nothing fits${city ? ` in ${city.label}` : ''}. Try another word or fewer filters.`}
                        action="Clear filters"
                        onAction={clearFilters}
                    />
                }
            />
            {filtering && <FiltersSheet currency={city?.currency} onClose={() => setFiltering(false)} />}
        </Page>
    );
}
