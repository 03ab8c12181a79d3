import { useNavigation } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { fetchOwnTrees } from '../../lib/api/trees';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { formatDate } from '../../lib/format/dates';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { LinkRow } from '../base/ListRow';
import { PagedList } from '../base/PagedList';
import { FruitIcon } from '../base/SpriteIcons';

export function OwnTreeList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSpeciesName } = useCatalogue();
  const query = useInfiniteQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.ownTrees,
    queryFn: ({ pageParam }) => fetchOwnTrees(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.next,
  });
  useRefetchOnFocus(queryKeys.ownTrees);
  return (
    <PagedList
      query={query}
      data={query.data?.pages.flatMap((page) => page.trees)}
      renderItem={({ item: tree }) => (
        <LinkRow
          leading={<FruitIcon speciesId={tree.speciesId} />}
          title={getSpeciesName(tree.speciesId)}
          description={`${formatDate(tree.createdAt)} · ${t('tree.confirmationCount', { count: tree.confirmations })}`}
          onPress={() => navigation.navigate('Tree', { treeId: tree.id })}
        />
      )}
      ListEmptyComponent={
        <EmptyState
          icon="tree-outline"
          title={t('profile.noTrees')}
          message={t('profile.noTreesHint')}
        >
          <Button
            variant="secondary"
            icon="plus"
            label={t('tree.mark')}
            onPress={() => navigation.navigate('MarkTree')}
          />
        </EmptyState>
      }
    />
  );
}
