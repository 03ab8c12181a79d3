import type { Species } from '@frutear/core/species';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/base/Card';
import { EmptyState } from '../../components/base/EmptyState';
import { ListRow } from '../../components/base/ListRow';
import { QueryFallback } from '../../components/base/QueryFallback';
import { Screen, ScrollBody } from '../../components/base/Screen';
import { Typography } from '../../components/base/Typography';
import { HarvestCalendar } from '../../components/species/HarvestCalendar';
import { NameSuggestionForm } from '../../components/species/NameSuggestionForm';
import { SpeciesHeader } from '../../components/species/SpeciesHeader';
import { useCatalogue, useCatalogueQuery } from '../../hooks/species/useCatalogue';
import { useAppLocale } from '../../hooks/useAppLocale';
import type { StackScreenProps } from '../../lib/routes';
import { useWalkerStore } from '../../stores/walker';

function SpeciesDetails({ species }: { species: Species }) {
  const { t } = useTranslation();
  const locale = useAppLocale();
  const position = useWalkerStore((state) => state.position);
  return (
    <ScrollBody>
      <SpeciesHeader speciesId={species.id} point={position} />
      <HarvestCalendar species={species} />
      {species.regionalNames.length > 0 && (
        <Card>
          <Typography variant="heading">{t('species.regionalNames')}</Typography>
          {species.regionalNames.map(({ name, region, regionInPortuguese = region }) => (
            <ListRow
              key={`${name},${region}`}
              title={name}
              description={locale === 'pt-BR' ? regionInPortuguese : region}
            />
          ))}
        </Card>
      )}
      <NameSuggestionForm speciesId={species.id} />
    </ScrollBody>
  );
}

export function SpeciesScreen({ route }: StackScreenProps<'Species'>) {
  const { t } = useTranslation();
  const query = useCatalogueQuery();
  const { findSpecies, getSpeciesName } = useCatalogue();
  const species = findSpecies(route.params.speciesId);
  return (
    <Screen title={getSpeciesName(route.params.speciesId)}>
      {!query.data && <QueryFallback query={query} />}
      {query.data && !species && <EmptyState icon="magnify" title={t('species.noMatch')} />}
      {species && <SpeciesDetails species={species} />}
    </Screen>
  );
}
