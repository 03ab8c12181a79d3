import type { OfferedTree, OfferedTrees } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { formatMonth } from '../../lib/format/dates';
import { formatDistance } from '../../lib/format/units';
import { Button } from '../base/Button';
import { EmptyState } from '../base/EmptyState';
import { Icon } from '../base/Icon';
import { Column } from '../base/Layout';
import { LinkRow } from '../base/ListRow';
import { FruitIcon } from '../base/SpriteIcons';
import { Typography } from '../base/Typography';

const PAGE_SIZE = 10;

interface OfferedTreeListProps extends OfferedTrees {
  month: number;
  onAdd: (tree: OfferedTree) => void;
}

export function OfferedTreeList({ trees, shortage, month, onAdd }: OfferedTreeListProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getSpeciesName } = useCatalogue();
  const [shownCount, setShownCount] = useState(PAGE_SIZE);

  if (shortage) {
    return (
      <EmptyState
        icon="tree-outline"
        title={t('planner.noTrees')}
        message={t(`planner.shortages.${shortage}`, { month: formatMonth(month) })}
      >
        <Button
          variant="secondary"
          icon="plus"
          label={t('tree.mark')}
          onPress={() => navigation.navigate('MarkTree')}
        />
      </EmptyState>
    );
  }
  if (trees.length === 0) return null;
  return (
    <Column>
      <Typography variant="heading">
        {t('planner.offered', { month: formatMonth(month) })}
      </Typography>
      {trees.slice(0, shownCount).map((tree) => (
        <LinkRow
          key={tree.treeId}
          leading={<FruitIcon speciesId={tree.speciesId} scale={1.5} />}
          title={getSpeciesName(tree.speciesId)}
          description={`${t(`tree.settings.${tree.setting}`)} · ${t('planner.fromMeeting', { distance: formatDistance(tree.distanceM) })}`}
          onPress={() => onAdd(tree)}
        >
          <Icon name="plus-circle-outline" size={24} />
        </LinkRow>
      ))}
      {trees.length > shownCount && (
        <Button
          variant="text"
          label={t('planner.showMore')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
    </Column>
  );
}
