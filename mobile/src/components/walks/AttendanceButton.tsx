import { walksOverlap } from '@frutear/core/walkRules';
import type { Walk } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useWalkList } from '../../hooks/walks/useWalkList';
import { useWalkMutation } from '../../hooks/walks/useWalkMutation';
import { joinWalk, leaveWalk } from '../../lib/api/walks';
import { formatSchedule } from '../../lib/format/dates';
import { showDialog } from '../../stores/dialog';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';

/** Join or Leave, for a scheduled or live walk that someone else organises. */
export function AttendanceButton({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const { walks: joinedWalks = [] } = useWalkList('going');
  const joinMutation = useWalkMutation(walk.id, joinWalk);
  const leaveMutation = useWalkMutation(walk.id, leaveWalk);

  function requestJoin() {
    const overlappingWalk = joinedWalks
      .filter((other) => other.status !== 'hidden')
      .find((other) => other.id !== walk.id && !other.cancelledAt && walksOverlap(walk, other));
    if (!overlappingWalk) return joinMutation.mutate();
    showDialog({
      title: t('walk.overlapTitle'),
      message: `${overlappingWalk.title}\n${formatSchedule(overlappingWalk)}`,
      actions: [{ label: t('walk.joinAnyway'), variant: 'primary', onPress: joinMutation.mutate }],
    });
  }

  function showLeaveDialog() {
    showDialog({
      title: t('walk.leaveTitle'),
      message: t('walk.leaveEffect'),
      actions: [{ label: t('walk.leave'), variant: 'danger', onPress: leaveMutation.mutate }],
    });
  }

  if (walk.attending)
    return (
      <Button
        variant="secondary"
        label={t('walk.leave')}
        isBusy={leaveMutation.isPending}
        onPress={showLeaveDialog}
      />
    );
  if (walk.removed) return <Callout tone="warning" message={t('errors.removed_from_walk')} />;
  const isFull = walk.attendeeCount >= walk.capacity;
  return (
    <Button
      label={isFull ? t('walk.full') : t('walk.join')}
      isDisabled={isFull}
      isBusy={joinMutation.isPending}
      onPress={requestJoin}
    />
  );
}
