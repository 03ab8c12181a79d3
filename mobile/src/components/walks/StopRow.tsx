import type { Stop } from '@frutear/core/walks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { formatDistance } from '../../lib/format/units';
import { Row } from '../base/Layout';
import { ListRow } from '../base/ListRow';
import { FruitIcon } from '../base/SpriteIcons';
import { Typography } from '../base/Typography';

interface StopRowProps {
  stop: Stop;
  allStops: Stop[];
  /** Has one entry for each available stop. */
  legsM: number[] | undefined;
  children?: ReactNode;
}

export function StopRow({ stop, allStops, legsM, children }: StopRowProps) {
  const { t } = useTranslation();
  const { getSpeciesName } = useCatalogue();
  const leading = (
    <Row>
      <Typography variant="strong" style={{ fontVariant: ['tabular-nums'] }}>
        {allStops.indexOf(stop) + 1}
      </Typography>
      {stop.available && <FruitIcon speciesId={stop.speciesId} scale={1.5} />}
    </Row>
  );
  if (!stop.available) {
    return (
      <ListRow
        leading={leading}
        title={t('walk.stopUnavailable')}
        description={t('walk.stopUnavailableHint')}
      >
        {children}
      </ListRow>
    );
  }

  const legM = legsM?.[allStops.filter(({ available }) => available).indexOf(stop)];
  const setting = t(`tree.settings.${stop.setting}`);
  return (
    <ListRow
      leading={leading}
      title={getSpeciesName(stop.speciesId)}
      description={legM === undefined ? setting : `${setting} · ${formatDistance(legM)}`}
    >
      {children}
    </ListRow>
  );
}
