import { LOCALES } from '@frutear/core/locale';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Icon } from '../../components/base/Icon';
import { Column } from '../../components/base/Layout';
import { LinkRow, ListRow } from '../../components/base/ListRow';
import { Screen, ScrollBody } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SwitchRow } from '../../components/base/SwitchRow';
import { Field } from '../../components/base/TextField';
import { SignOutButtons } from '../../components/profile/SignOutButtons';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';
import { useProfileMutation } from '../../hooks/account/useProfile';
import { MAP_COPYRIGHT_URL } from '../../lib/config';
import type { StackScreenProps } from '../../lib/routes';
import { setLanguage, usePreferencesStore } from '../../stores/preferences';

const LANGUAGE_SETTINGS = ['device', ...LOCALES] as const;

function ProfileSwitch({ field }: { field: 'showInCount' | 'walkEmails' }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const mutation = useProfileMutation();
  const pendingValue = mutation.isPending ? mutation.variables[field] : undefined;
  return (
    <SwitchRow
      title={t(`settings.${field}`)}
      description={t(`settings.${field}Hint`)}
      isOn={pendingValue ?? user[field]}
      onChange={(isOn) => mutation.mutate({ [field]: isOn })}
    />
  );
}

export function SettingsScreen({ navigation }: StackScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const { email } = useCurrentUser();
  const language = usePreferencesStore((state) => state.language);
  return (
    <Screen title={t('settings.title')}>
      <ScrollBody>
        <Card gap="md">
          <ProfileSwitch field="showInCount" />
          <ProfileSwitch field="walkEmails" />
          <Field label={t('settings.language')}>
            <SegmentedControl
              segmentRole="radio"
              label={t('settings.language')}
              values={LANGUAGE_SETTINGS}
              selected={language}
              getLabel={(value) => t(`settings.languages.${value}`)}
              onSelect={setLanguage}
            />
          </Field>
        </Card>
        <Column>
          <LinkRow
            leading={<Icon name="account-cancel-outline" size={24} />}
            title={t('safety.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <LinkRow
            leading={<Icon name="sprout-outline" size={24} />}
            title={t('guidance.title')}
            onPress={() => navigation.navigate('Guidance')}
          />
          <LinkRow
            leading={<Icon name="map-outline" size={24} />}
            title={t('settings.credits')}
            description={t('settings.creditsText')}
            onPress={() => void Linking.openURL(MAP_COPYRIGHT_URL)}
          >
            <Icon name="open-in-new" colour="muted" />
          </LinkRow>
        </Column>
        <Card>
          <ListRow title={t('settings.privacy')} description={t('settings.privacyText')} />
        </Card>
        <Card>
          <ListRow title={t('settings.account')} description={email} />
          <SignOutButtons />
          <Button
            variant="danger"
            label={t('settings.deleteAccount')}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </Card>
      </ScrollBody>
    </Screen>
  );
}
