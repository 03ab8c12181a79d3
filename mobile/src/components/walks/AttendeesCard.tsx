import type { Attendee, Walk } from '@frutear/core/walks';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useWalkState } from '../../hooks/walks/useWalk';
import { useWalkMutation } from '../../hooks/walks/useWalkMutation';
import { removeAttendee } from '../../lib/api/walks';
import { type DialogAction, showDialog } from '../../stores/dialog';
import { Card } from '../base/Card';
import { Row } from '../base/Layout';
import { AvatarIcon } from '../base/SpriteIcons';
import { Touchable } from '../base/Touchable';
import { Typography } from '../base/Typography';

function AttendeeTile({
  attendee,
  onPress,
}: {
  attendee: Attendee;
  onPress: (() => void) | undefined;
}) {
  const { t } = useTranslation();
  return (
    <Touchable
      role={onPress ? 'button' : undefined}
      disabled={!onPress}
      onPress={onPress}
      style={{ width: 78, alignItems: 'center' }}
    >
      <AvatarIcon avatar={attendee.avatar} />
      <Typography variant="caption" isCentered numberOfLines={2}>
        {attendee.nickname}
      </Typography>
      {attendee.organiser && (
        <Typography variant="label" colour="accent">
          {t('walk.organiser')}
        </Typography>
      )}
    </Touchable>
  );
}

export function AttendeesCard({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const state = useWalkState(walk);
  const { showBlockDialog } = useSafetyActions();
  const removal = useWalkMutation(walk.id, removeAttendee);
  const isOpen = state === 'scheduled' || state === 'live';

  function showRemoveDialog(userId: string, nickname: string) {
    showDialog({
      title: t('walk.removeTitle', { nickname }),
      message: t('walk.removeEffect'),
      actions: [
        { label: t('walk.remove'), variant: 'danger', onPress: () => removal.mutate(userId) },
      ],
    });
  }

  function showAttendeeMenu(userId: string, nickname: string) {
    const actions: DialogAction[] = [];
    if (isOpen && walk.organiserId === user.id)
      actions.push({ label: t('walk.remove'), onPress: () => showRemoveDialog(userId, nickname) });
    actions.push({ label: t('safety.block'), onPress: () => showBlockDialog(userId, nickname) });
    showDialog({ title: nickname, actions, dismissLabel: t('common.close') });
  }

  return (
    <Card>
      <Row>
        <Typography variant="heading" fillsRow>
          {isOpen ? t('walk.attendees') : t('walk.pastAttendees')}
        </Typography>
        {isOpen && (
          <Typography variant="caption" colour="muted">
            {t('walk.seatsLeft', { count: walk.capacity - walk.attendeeCount })}
          </Typography>
        )}
      </Row>
      <Row gap="xs" wraps style={{ alignItems: 'flex-start' }}>
        {walk.attendees.map((attendee, index) => {
          const { id, nickname } = attendee;
          return (
            <AttendeeTile
              key={id ?? index}
              attendee={attendee}
              onPress={id && id !== user.id ? () => showAttendeeMenu(id, nickname) : undefined}
            />
          );
        })}
      </Row>
    </Card>
  );
}
