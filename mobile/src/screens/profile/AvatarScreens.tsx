import { useTranslation } from 'react-i18next';
import { Screen, TabScreen } from '../../components/base/Screen';
import { AvatarForm } from '../../components/profile/AvatarForm';
import type { StackScreenProps } from '../../lib/routes';

export function AvatarSetupScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen title={t('avatar.setupTitle')}>
      <AvatarForm submitLabel={t('avatar.start')} />
    </TabScreen>
  );
}

export function EditAvatarScreen({ navigation }: StackScreenProps<'EditAvatar'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('avatar.edit')}>
      <AvatarForm submitLabel={t('common.save')} onSaved={navigation.goBack} />
    </Screen>
  );
}
