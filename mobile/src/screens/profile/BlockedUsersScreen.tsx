import type { Walker } from '@frutear/core/profile';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { EmptyState } from '../../components/base/EmptyState';
import { ItemList } from '../../components/base/ItemList';
import { ListRow } from '../../components/base/ListRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Screen } from '../../components/base/Screen';
import { AvatarIcon } from '../../components/base/SpriteIcons';
import { fetchBlocks, unblockUser } from '../../lib/api/safety';
import { refreshVisibleContent } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';

function BlockedUserRow({ user }: { user: Walker }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: () => unblockUser(user.id),
    onSuccess: () => refreshVisibleContent(queryClient),
  });
  return (
    <Card>
      <ListRow leading={<AvatarIcon avatar={user.avatar} />} title={user.nickname}>
        <Button
          shape="pill"
          variant="secondary"
          label={t('safety.unblock')}
          isBusy={mutation.isPending}
          onPress={mutation.mutate}
        />
      </ListRow>
    </Card>
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useQuery({ queryKey: queryKeys.blocks, queryFn: fetchBlocks });
  return (
    <Screen title={t('safety.blockedUsers')}>
      {query.data ? (
        <ItemList
          data={query.data.blocks}
          renderItem={({ item }) => <BlockedUserRow user={item} />}
          ListEmptyComponent={
            <EmptyState
              icon="account-check-outline"
              title={t('safety.noBlocks')}
              message={t('safety.noBlocksHint')}
            />
          }
        />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
