import { HOUR_MS } from '@frutear/core/time';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { type Catalogue, fetchCatalogue } from '../../lib/api/species';
import { PERSISTED_QUERY } from '../../lib/cache/queryClient';
import { queryKeys } from '../../lib/cache/queryKeys';
import { useAppLocale } from '../useAppLocale';

export function useCatalogueQuery() {
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: queryKeys.catalogue,
    queryFn: ({ client, queryKey }) => fetchCatalogue(client.getQueryData<Catalogue>(queryKey)),
    staleTime: HOUR_MS,
  });
}

/** Species look-ups in the app's locale. */
export function useCatalogue() {
  const { t } = useTranslation();
  const locale = useAppLocale();
  const { data } = useCatalogueQuery();
  return useMemo(() => {
    const speciesById = new Map(data?.species.map((species) => [species.id, species]));
    const allSpecies = [...speciesById.values()].filter(({ active }) => active);
    return {
      allSpecies,
      findSpecies: (speciesId: string) => speciesById.get(speciesId),
      getSpeciesName: (speciesId: string) =>
        speciesById.get(speciesId)?.names[locale] ?? t('tree.unknownSpecies'),
      getCaution: (speciesId: string) => speciesById.get(speciesId)?.caution?.[locale],
    };
  }, [data, locale, t]);
}
