import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/base/Screen';
import { SpeciesSearchList } from '../../components/species/SpeciesSearchList';
import type { StackScreenProps } from '../../lib/routes';

export function CatalogueScreen({ navigation }: StackScreenProps<'Catalogue'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('species.catalogue')}>
      <SpeciesSearchList onSelect={(speciesId) => navigation.navigate('Species', { speciesId })} />
    </Screen>
  );
}
