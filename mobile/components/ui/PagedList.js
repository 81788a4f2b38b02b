import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useRefresh } from '../../hooks/useRefresh';
import { TextButton } from './Button';
import { Stack } from './Layout';
import { useBottomPadding } from './Screen';
import { Spinner } from './Skeleton';
import { NotLoaded, usableData } from './States';
import { styles } from './styles/PagedList.styles';

/** A list's total, which the API counts only so far. */
export const showTotal = ({ total, totalIsCapped }) => (totalIsCapped ? `${total}+` : total);

/** A list from `usePagedData`, with its loading, empty and error states, refresh and paging. */
export function PagedList({ query, renderItem, hero, header, empty, skeleton, ...scrollProps }) {
    const data = usableData(query);
    const { hasNextPage, isFetching, isFetchNextPageError, fetchNextPage } = query;
    return (
        <FlashList
            data={data?.items}
            keyExtractor={(item) => String(item.id)}
            renderItem={({ item, index }) => (
                <View style={styles.row}>{renderItem(item, data.items[index - 1])}</View>
            )}
            ListHeaderComponent={
                <>
                    {hero}
                    <Stack style={header ? styles.header : styles.noHeader}>{header}</Stack>
                </>
            }
            ListEmptyComponent={
                <View style={styles.row}>
                    {data ? empty : <NotLoaded query={query} skeleton={skeleton} />}
                </View>
            }
            ListFooterComponent={
                <View style={useBottomPadding()}>
                    {hasNextPage &&
                        (isFetching ? <Spinner /> : <TextButton title="Load more" onPress={fetchNextPage} />)}
                </View>
            }
            onEndReached={() => hasNextPage && !isFetching && !isFetchNextPageError && fetchNextPage()}
            onEndReachedThreshold={1}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            {...useRefresh(query)}
            {...scrollProps}
        />
    );
}
