import type { WalkPage } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useWalkList, type WalkFilter } from '../../hooks/walks/useWalkList';
import { queryKeys } from '../../lib/cache/queryKeys';
import { formatSchedule } from '../../lib/format/dates';
import { EmptyState } from '../base/EmptyState';
import { LinkRow } from '../base/ListRow';
import { PagedList } from '../base/PagedList';
import { WalkCard } from './WalkCard';

function WalkListItem({ walk }: { walk: WalkPage['walks'][number] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openWalk = () => navigation.navigate('Walk', { walkId: walk.id });
  if (walk.status === 'hidden')
    return (
      <LinkRow
        title={t('walk.underReview')}
        description={formatSchedule(walk)}
        onPress={openWalk}
      />
    );
  return <WalkCard walk={walk} onPress={openWalk} />;
}

export function WalkList({ filter }: { filter: WalkFilter }) {
  const { t } = useTranslation();
  const { query, walks } = useWalkList(filter);
  useRefetchOnFocus(queryKeys.walkLists);
  return (
    <PagedList
      query={query}
      data={walks}
      renderItem={({ item }) => <WalkListItem walk={item} />}
      ListEmptyComponent={
        <EmptyState
          icon="walk"
          title={t(`walk.empty.${filter}`)}
          message={t(`walk.emptyHint.${filter}`)}
        />
      }
    />
  );
}
