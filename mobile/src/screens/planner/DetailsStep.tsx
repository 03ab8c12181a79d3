import { MINUTE_MS } from '@frutear/core/time';
import { WALK_LIMITS } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { Callout } from '../../components/base/Callout';
import { DateTimeInput } from '../../components/base/DateTimeInput';
import { Column, Row } from '../../components/base/Layout';
import { Footer, ScrollBody } from '../../components/base/Screen';
import { Stepper } from '../../components/base/Stepper';
import { Field, TextField } from '../../components/base/TextField';
import type { PlannerStepProps } from '../../components/planner/PlannerFrame';
import { useDraftPlace } from '../../hooks/planner/useDraftPlace';
import { useDraftRoute } from '../../hooks/planner/useDraftRoute';
import { useServerFieldError } from '../../hooks/planner/useDraftSubmission';
import { useClockValue } from '../../hooks/useClockValue';
import { formatSchedule } from '../../lib/format/dates';
import { formatDuration } from '../../lib/format/units';
import { getServerTimeMs } from '../../lib/serverTime';
import { validatePublicText } from '../../lib/textValidation';
import { getDraftLocalTime, getDraftSchedule, type WalkDraft } from '../../lib/walkDraft';
import { showDiscardDialog } from '../../stores/dialog';
import { setWalkDraft, updateWalkDraft } from '../../stores/drafts';

const DURATION_STEP_MIN = 30;

export function DetailsStep({ draftId, draft }: PlannerStepProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: place } = useDraftPlace(draft);
  const { stops, getStopViolation } = useDraftRoute(draft);
  const getServerError = useServerFieldError(draftId);
  const [showsErrors, setShowsErrors] = useState(false);
  const updateDraft = (change: Partial<WalkDraft>) => updateWalkDraft(draftId, change);

  const titleError = validatePublicText(draft.title, { min: 1, max: WALK_LIMITS.titleLength });
  const timeError = useClockValue(() => {
    if (!getDraftLocalTime(draft)) return t('planner.timeRequired');
    return place && Date.parse(place.instant) <= getServerTimeMs()
      ? t('errors.starts_in_past')
      : undefined;
  });
  const outOfSeasonCount = stops.filter(
    (stop) => getStopViolation(stop) === 'out_of_season',
  ).length;

  function submitStep() {
    if (titleError || timeError) setShowsErrors(true);
    else navigation.navigate('PlanMeeting', { draftId });
  }

  function discardDraft() {
    navigation.goBack();
    setWalkDraft(draftId, undefined);
  }

  return (
    <>
      <ScrollBody>
        <TextField
          label={t('planner.walkTitle')}
          value={draft.title}
          onChangeText={(title) => updateDraft({ title })}
          error={(showsErrors && titleError) || getServerError('title')}
          selectTextOnFocus={!draft.isModified}
          enterKeyHint="done"
        />
        <Column>
          <Row wraps>
            <Column style={{ flexGrow: 3, flexBasis: 165 }}>
              <Field label={t('planner.date')}>
                <DateTimeInput
                  mode="date"
                  label={t('planner.date')}
                  value={draft.date}
                  onChange={(date) => updateDraft({ date })}
                />
              </Field>
            </Column>
            <Column style={{ flexGrow: 2, flexBasis: 140 }}>
              <Field label={t('planner.time')}>
                <DateTimeInput
                  mode="time"
                  label={t('planner.time')}
                  value={draft.time}
                  onChange={(time) => updateDraft({ time })}
                />
              </Field>
            </Column>
          </Row>
          {timeError && <Callout tone="error" message={timeError} />}
          {!timeError && place && (
            <Callout
              icon="clock-outline"
              message={formatSchedule(getDraftSchedule(draft, place))}
            />
          )}
          {!timeError && outOfSeasonCount > 0 && (
            <Callout
              tone="warning"
              message={t('planner.outOfSeasonCount', { count: outOfSeasonCount })}
            />
          )}
        </Column>
        <Field label={t('planner.duration')}>
          <Stepper
            label={t('planner.duration')}
            value={draft.durationMin}
            valueText={formatDuration(draft.durationMin)}
            min={DURATION_STEP_MIN}
            max={WALK_LIMITS.maxDurationMs / MINUTE_MS}
            step={DURATION_STEP_MIN}
            onChange={(durationMin) => updateDraft({ durationMin })}
          />
        </Field>
        <Field
          label={t('planner.capacity')}
          hint={t('planner.capacityHint')}
          error={getServerError('capacity')}
        >
          <Stepper
            label={t('planner.capacity')}
            value={draft.capacity}
            valueText={t('walk.peopleCount', { count: draft.capacity })}
            min={Math.max(WALK_LIMITS.minCapacity, draft.original?.attendeeCount ?? 0)}
            max={WALK_LIMITS.maxCapacity}
            onChange={(capacity) => updateDraft({ capacity })}
          />
        </Field>
        {draft.isModified && (
          <Button
            variant="text"
            label={t('planner.discardDraft')}
            onPress={() => showDiscardDialog(discardDraft)}
          />
        )}
      </ScrollBody>
      <Footer>
        <Button label={t('planner.toMeeting')} onPress={submitStep} />
      </Footer>
    </>
  );
}
