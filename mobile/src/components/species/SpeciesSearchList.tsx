import { matchesSearch } from '@frutear/core/species';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue, useCatalogueQuery } from '../../hooks/species/useCatalogue';
import { useAppLocale } from '../../hooks/useAppLocale';
import { EmptyState } from '../base/EmptyState';
import { ItemList } from '../base/ItemList';
import { KeyboardResizingView } from '../base/KeyboardViews';
import { LinkRow } from '../base/ListRow';
import { QueryFallback } from '../base/QueryFallback';
import { Toolbar } from '../base/Screen';
import { FruitIcon } from '../base/SpriteIcons';
import { Input } from '../base/TextField';

export function SpeciesSearchList({ onSelect }: { onSelect: (speciesId: string) => void }) {
  const { t } = useTranslation();
  const query = useCatalogueQuery();
  const { allSpecies, getSpeciesName } = useCatalogue();
  const locale = useAppLocale();
  const sortedSpecies = useMemo(() => {
    const collator = new Intl.Collator(locale);
    return [...allSpecies].sort((a, b) => collator.compare(a.names[locale], b.names[locale]));
  }, [allSpecies, locale]);
  const [searchText, setSearchText] = useState('');
  if (!query.data) return <QueryFallback query={query} />;
  return (
    <KeyboardResizingView style={{ flex: 1 }}>
      <Toolbar>
        <Input
          aria-label={t('species.search')}
          placeholder={t('species.search')}
          value={searchText}
          onChangeText={setSearchText}
          inputMode="search"
          autoCorrect={false}
          clearButtonMode="while-editing"
        />
      </Toolbar>
      <ItemList
        data={sortedSpecies.filter((species) => matchesSearch(species, searchText))}
        renderItem={({ item }) => (
          <LinkRow
            leading={<FruitIcon speciesId={item.id} />}
            title={getSpeciesName(item.id)}
            description={item.scientificName}
            onPress={() => onSelect(item.id)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('species.noMatch')}
            message={t('species.noMatchHint')}
          />
        }
      />
    </KeyboardResizingView>
  );
}
