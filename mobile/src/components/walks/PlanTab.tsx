import { meetingPoint } from '@frutear/core/walkRules';
import type { Walk } from '@frutear/core/walks';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useOrganiserActions } from '../../hooks/walks/useOrganiserActions';
import { useWalkState } from '../../hooks/walks/useWalk';
import { fetchCalendarFile } from '../../lib/api/walks';
import { exportCalendarFile, shareLink } from '../../lib/sharing/systemShare';
import { Button } from '../base/Button';
import { Callout } from '../base/Callout';
import { Row } from '../base/Layout';
import { Footer, ScrollBody } from '../base/Screen';
import { AttendanceButton } from './AttendanceButton';
import { AttendeesCard } from './AttendeesCard';
import { StopsCard } from './StopsCard';
import { WalkOverview } from './WalkOverview';

function PrimaryAction({ walk }: { walk: Walk }) {
  const user = useCurrentUser();
  const state = useWalkState(walk);
  const { editAction, endAction, copyAction } = useOrganiserActions(walk);
  if (state === 'ended' || state === 'cancelled') return <Button icon="repeat" {...copyAction} />;
  if (walk.organiserId !== user.id) return <AttendanceButton walk={walk} />;
  return <Button variant="secondary" {...(state === 'live' ? endAction : editAction)} />;
}

export function PlanTab({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const calendarMutation = useMutation({
    mutationFn: async () => exportCalendarFile(await fetchCalendarFile(walk.id)),
  });
  const shareMutation = useMutation({ mutationFn: () => shareLink(walk.url) });
  return (
    <>
      <ScrollBody>
        {walk.cancelledAt && <Callout tone="error" message={t('messages.notices.cancelled')} />}
        <WalkOverview
          schedule={walk}
          meet={meetingPoint(walk)}
          meetNote={walk.meetNote}
          stops={walk.stops}
          route={walk}
        >
          <Row wraps>
            <Button
              shape="pill"
              variant="secondary"
              icon="calendar-plus"
              label={t('walk.addToCalendar')}
              isBusy={calendarMutation.isPending}
              onPress={calendarMutation.mutate}
            />
            <Button
              shape="pill"
              variant="secondary"
              icon="share-variant-outline"
              label={t('walk.share')}
              onPress={shareMutation.mutate}
            />
          </Row>
        </WalkOverview>
        <AttendeesCard walk={walk} />
        <StopsCard stops={walk.stops} legsM={walk.legsM} />
        <Callout icon="sprout-outline" message={t('guidance.summary')} />
      </ScrollBody>
      <Footer>
        <PrimaryAction walk={walk} />
      </Footer>
    </>
  );
}
