import type { Stop } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogue } from '../../hooks/species/useCatalogue';
import { Callout } from '../base/Callout';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';
import { StopRow } from './StopRow';

export function StopsCard({ stops, legsM }: { stops: Stop[]; legsM: number[] | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getCaution } = useCatalogue();
  return (
    <Card>
      <Typography variant="heading">{t('walk.stops')}</Typography>
      {stops.map((stop) => {
        const caution = stop.available && getCaution(stop.speciesId);
        return (
          <Fragment key={stop.treeId}>
            <Touchable
              disabled={!stop.available}
              onPress={() => navigation.navigate('Tree', { treeId: stop.treeId })}
            >
              <StopRow stop={stop} allStops={stops} legsM={legsM}>
                {stop.available && <Icon name="chevron-right" size={24} colour="muted" />}
              </StopRow>
            </Touchable>
            {caution && <Callout tone="warning" message={caution} />}
          </Fragment>
        );
      })}
    </Card>
  );
}
