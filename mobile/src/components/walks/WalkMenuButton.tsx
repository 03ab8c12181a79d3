import type { Walk } from '@frutear/core/walks';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useSafetyActions } from '../../hooks/useSafetyActions';
import { useOrganiserActions } from '../../hooks/walks/useOrganiserActions';
import { useWalkState } from '../../hooks/walks/useWalk';
import { type DialogAction, showDialog } from '../../stores/dialog';
import { Button } from '../base/Button';

export function WalkMenuButton({ walk }: { walk: Walk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useCurrentUser();
  const state = useWalkState(walk);
  const { editAction, cancelAction, endAction, copyAction } = useOrganiserActions(walk);
  const { showReportDialog, showBlockDialog } = useSafetyActions();

  function getOrganiserActions(): DialogAction[] {
    if (state === 'scheduled') return [editAction, cancelAction];
    return state === 'live' ? [endAction] : [copyAction];
  }

  function getSafetyActions(): DialogAction[] {
    const reportAction = {
      label: t('safety.report'),
      onPress: () => showReportDialog('walk', walk.id, navigation.goBack),
    };
    const { organiserId } = walk;
    const organiser = walk.attendees.find((attendee) => attendee.organiser);
    if (!organiserId || !organiser) return [reportAction];
    return [
      reportAction,
      {
        label: t('safety.blockOrganiser'),
        onPress: () => showBlockDialog(organiserId, organiser.nickname, navigation.goBack),
      },
    ];
  }

  function showMenu() {
    const actions = walk.organiserId === user.id ? getOrganiserActions() : getSafetyActions();
    showDialog({ title: walk.title, actions, dismissLabel: t('common.close') });
  }

  return (
    <Button
      shape="icon"
      variant="plain"
      icon="dots-vertical"
      label={t('common.moreOptions')}
      onPress={showMenu}
    />
  );
}
