import { inSeason, type Species } from '@frutear/core/species';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMonth } from '../../lib/format/dates';
import { createThemedStyles } from '../../styles/theme';
import { Card } from '../base/Card';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

export function HarvestCalendar({ species }: { species: Species }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <Typography variant="heading">{t('species.calendar')}</Typography>
      <Row gap="xs" wraps>
        {MONTHS.map((month) => {
          const isInSeason = inSeason(species, month);
          const status = isInSeason ? t('species.inSeason') : t('species.outOfSeason');
          return (
            <View
              key={month}
              accessible
              role="img"
              aria-label={`${formatMonth(month)}: ${status}`}
              style={[styles.month, isInSeason && styles.seasonMonth]}
            >
              <Typography
                variant={isInSeason ? 'label' : 'caption'}
                colour={isInSeason ? 'onPrimary' : 'muted'}
                isCentered
              >
                {formatMonth(month, 'short')}
              </Typography>
            </View>
          );
        })}
      </Row>
      <Typography variant="caption" colour="muted">
        {t('species.approximate')}
      </Typography>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colours, radius, space }) => ({
  month: {
    flexBasis: '14.5%',
    flexGrow: 1,
    backgroundColor: colours.track,
    borderRadius: radius.control,
    paddingVertical: space.sm,
  },
  seasonMonth: { backgroundColor: colours.primary },
}));
