import type { TreeMarker } from '@frutear/core/trees';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { createThemedStyles } from '../../styles/theme';
import { Typography } from '../base/Typography';

/** Lists the letter of each species in `trees`. */
export function LetterLegend({ trees }: { trees: TreeMarker[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { allSpecies, getSpeciesName } = useCatalogue();
  const speciesIds = new Set(trees.map(({ speciesId }) => speciesId));
  const entries = allSpecies
    .filter(({ id }) => speciesIds.has(id))
    .sort((a, b) => a.letter.localeCompare(b.letter));
  if (entries.length === 0) return null;
  return (
    <ScrollView
      role="group"
      aria-label={t('map.legend')}
      tabIndex={0}
      style={styles.legend}
      contentContainerStyle={styles.entries}
    >
      {entries.map(({ id, letter }) => (
        <Typography key={id} variant="caption" style={styles.entry}>
          <Typography variant="label" colour="accent">
            {letter}
          </Typography>{' '}
          {getSpeciesName(id)}
        </Typography>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours, radius, shadow, space }) => ({
  legend: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    maxHeight: 116,
    backgroundColor: colours.surface,
    borderRadius: radius.panel,
    boxShadow: shadow.card,
  },
  entries: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md - 4,
    paddingHorizontal: space.md - 4,
    paddingVertical: space.sm,
  },
  entry: { flexShrink: 0 },
}));
