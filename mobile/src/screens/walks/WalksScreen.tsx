import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { TabScreen, Toolbar } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { WalkList } from '../../components/walks/WalkList';
import { WALK_FILTERS, type WalkFilter } from '../../hooks/walks/useWalkList';
import { createDraft } from '../../lib/walkDraft';
import { initWalkDraft, NEW_WALK_DRAFT_ID } from '../../stores/drafts';
import { getWalkerPosition } from '../../stores/walker';
import { size } from '../../styles/tokens/spacing';

export function WalksScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [filter, setFilter] = useState<WalkFilter>('nearby');

  function openPlanner() {
    initWalkDraft(NEW_WALK_DRAFT_ID, createDraft(getWalkerPosition()));
    navigation.navigate('PlanDetails', { draftId: NEW_WALK_DRAFT_ID });
  }

  return (
    <TabScreen
      title={t('tabs.Walks')}
      actions={
        <Button
          icon="plus"
          label={t('walk.create')}
          onPress={openPlanner}
          style={{ minHeight: size.target }}
        />
      }
    >
      <Toolbar>
        <SegmentedControl
          label={t('tabs.Walks')}
          values={WALK_FILTERS}
          selected={filter}
          getLabel={(value) => t(`walk.filters.${value}`)}
          onSelect={setFilter}
        />
      </Toolbar>
      <WalkList key={filter} filter={filter} />
    </TabScreen>
  );
}
