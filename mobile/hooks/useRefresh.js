import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showProblem } from '../stores/overlays';

/** Props for pull-to-refresh. A tap on the screen's tab refreshes too. */
export function useRefresh({ refetch }) {
    const navigation = useNavigation();
    const [refreshing, setRefreshing] = useState(false);

    useEffect(() => navigation.addListener('tabPress', () => refetch()), [navigation, refetch]);

    async function onRefresh() {
        setRefreshing(true);
        const { error } = await refetch();
        setRefreshing(false);
        if (error) showProblem(error.message);
    }
    return { refreshing, onRefresh };
}
