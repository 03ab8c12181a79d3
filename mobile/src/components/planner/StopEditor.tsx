import type { Stop } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useDraftRoute } from '../../hooks/planner/useDraftRoute';
import { formatMonth } from '../../lib/format/dates';
import { getDraftMonth, type WalkDraft } from '../../lib/walkDraft';
import { radius } from '../../styles/tokens/shape';
import { space } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Card } from '../base/Card';
import { Column, Row } from '../base/Layout';
import { StopRow } from '../walks/StopRow';

const CARD_STYLE = { borderRadius: radius.panel, padding: space.sm };

function moveItem<Item>(items: Item[], fromIndex: number, toIndex: number): Item[] {
  const reordered = [...items];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered;
}

/** The draft's stops, with buttons to reorder and remove them. */
export function StopEditor({
  draft,
  onChange,
}: {
  draft: WalkDraft;
  onChange: (stops: Stop[]) => void;
}) {
  const { t } = useTranslation();
  const { route, stops, getStopViolation } = useDraftRoute(draft);
  return stops.map((stop, index) => {
    const number = index + 1;
    const violation = getStopViolation(stop);
    return (
      <Card key={stop.treeId} testID="stop-card" gap="xs" style={CARD_STYLE}>
        <Row gap="none" wraps style={{ justifyContent: 'flex-end' }}>
          <Column style={{ flexGrow: 1, flexBasis: 175, paddingLeft: space.xs }}>
            <StopRow stop={stop} allStops={stops} legsM={route?.legsM} />
          </Column>
          <Row gap="none">
            <Button
              shape="icon"
              variant="plain"
              icon="chevron-up"
              label={t('planner.moveUp', { number })}
              isDisabled={index === 0}
              onPress={() => onChange(moveItem(stops, index, index - 1))}
            />
            <Button
              shape="icon"
              variant="plain"
              icon="chevron-down"
              label={t('planner.moveDown', { number })}
              isDisabled={number === stops.length}
              onPress={() => onChange(moveItem(stops, index, index + 1))}
            />
            <Button
              shape="icon"
              variant="plain"
              icon="close"
              label={t('planner.removeStop', { number })}
              onPress={() => onChange(stops.filter((other) => other !== stop))}
            />
          </Row>
        </Row>
        {violation && (
          <Callout
            tone="error"
            message={t(`planner.violations.${violation}`, {
              month: formatMonth(getDraftMonth(draft)),
            })}
          />
        )}
      </Card>
    );
  });
}
