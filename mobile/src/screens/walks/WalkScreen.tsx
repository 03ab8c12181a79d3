import type { Walk } from '@frutear/core/walks';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/base/EmptyState';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Screen, Toolbar } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { MessagesTab } from '../../components/messages/MessagesTab';
import { TogetherTab } from '../../components/together/TogetherTab';
import { PlanTab } from '../../components/walks/PlanTab';
import { WalkMenuButton } from '../../components/walks/WalkMenuButton';
import { WalkStatusBadge } from '../../components/walks/WalkStatusBadge';
import { useWalk } from '../../hooks/walks/useWalk';
import { type StackScreenProps, WALK_TABS, type WalkTab } from '../../lib/routes';
import { useConnectedSocket } from '../../stores/realtime';

const TAB_COMPONENTS = { plan: PlanTab, messages: MessagesTab, together: TogetherTab };

interface WalkTabsProps {
  walk: Walk;
  tab: WalkTab;
  onSelectTab: (tab: WalkTab) => void;
}

function WalkTabs({ walk, tab, onSelectTab }: WalkTabsProps) {
  const { t } = useTranslation();
  const TabContent = TAB_COMPONENTS[tab];

  function getTabLabel(value: WalkTab) {
    const hasUnread = value === 'messages' && tab !== 'messages' && walk.unreadCount > 0;
    return hasUnread ? `${t('walk.tabs.messages')} (${walk.unreadCount})` : t(`walk.tabs.${value}`);
  }

  return (
    <Screen
      title={walk.title}
      actions={
        <>
          <WalkStatusBadge walk={walk} />
          <WalkMenuButton walk={walk} />
        </>
      }
    >
      <Toolbar>
        <SegmentedControl
          label={t('walk.title')}
          values={WALK_TABS}
          selected={tab}
          getLabel={getTabLabel}
          onSelect={onSelectTab}
        />
      </Toolbar>
      {tab === 'plan' || walk.attending ? (
        <TabContent walk={walk} />
      ) : (
        <EmptyState
          icon="lock-outline"
          title={t('walk.attendeesOnly')}
          message={t('walk.attendeesOnlyHint')}
        >
          <Button
            variant="secondary"
            label={t('walk.seePlan')}
            onPress={() => onSelectTab('plan')}
          />
        </EmptyState>
      )}
    </Screen>
  );
}

export function WalkScreen({ route, navigation }: StackScreenProps<'Walk'>) {
  const { t } = useTranslation();
  // Params can come from a link that a user has edited.
  const walkId = route.params.walkId.toLowerCase();
  const tab = WALK_TABS.find((value) => value === route.params.tab) ?? 'plan';
  const query = useWalk(walkId);
  const socket = useConnectedSocket();
  const isFocused = useIsFocused();
  const walk = query.data;

  useEffect(() => {
    if (isFocused) socket?.emit('walk:watch', { walkId });
  }, [isFocused, socket, walkId]);

  if (walk && walk.status !== 'hidden') {
    return (
      <WalkTabs
        key={walk.id}
        walk={walk}
        tab={tab}
        onSelectTab={(value) => navigation.setParams({ tab: value })}
      />
    );
  }
  return (
    <Screen title={t('walk.title')}>
      {walk ? (
        <EmptyState
          icon="shield-search"
          title={t('walk.underReview')}
          message={t('walk.underReviewHint')}
        />
      ) : (
        <QueryFallback query={query} notFoundTitle={t('walk.notFound')} />
      )}
    </Screen>
  );
}
