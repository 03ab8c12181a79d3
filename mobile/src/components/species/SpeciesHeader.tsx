import type { Point } from '@frutear/core/geo';
import { inSeason } from '@frutear/core/species';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { useLocalMonth } from '../../hooks/species/useLocalMonth';
import { Badge } from '../base/Badge';
import { Callout } from '../base/Callout';
import { Column, Row } from '../base/Layout';
import { FruitIcon } from '../base/SpriteIcons';
import { Typography } from '../base/Typography';

/** A species' sprite, names and caution, and whether it is in season at `point`. */
export function SpeciesHeader({ speciesId, point }: { speciesId: string; point: Point }) {
  const { t } = useTranslation();
  const { findSpecies, getSpeciesName, getCaution } = useCatalogue();
  const month = useLocalMonth(point);
  const species = findSpecies(speciesId);
  const caution = getCaution(speciesId);
  if (!species) return null;
  return (
    <>
      <Row gap="md">
        <FruitIcon speciesId={speciesId} scale={4} />
        <Column gap="xs" fills style={{ alignItems: 'flex-start' }}>
          <Typography variant="heading">{getSpeciesName(speciesId)}</Typography>
          <Typography colour="muted">{species.scientificName}</Typography>
          {inSeason(species, month) ? (
            <Badge tone="positive" label={t('species.inSeason')} />
          ) : (
            <Badge tone="neutral" label={t('species.outOfSeason')} />
          )}
        </Column>
      </Row>
      {caution && <Callout tone="warning" message={caution} />}
    </>
  );
}
