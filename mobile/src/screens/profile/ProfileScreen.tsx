import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/base/Button';
import { LinkRow } from '../../components/base/ListRow';
import { TabScreen, Toolbar } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { AvatarIcon } from '../../components/base/SpriteIcons';
import { OwnTreeList } from '../../components/profile/OwnTreeList';
import { WalkList } from '../../components/walks/WalkList';
import { useCurrentUser } from '../../hooks/account/useCurrentUser';

const SECTIONS = ['trees', 'going', 'past'] as const;

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname, avatar } = useCurrentUser();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('trees');
  return (
    <TabScreen
      title={t('tabs.Profile')}
      actions={
        <Button
          shape="pill"
          variant="secondary"
          icon="cog-outline"
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Toolbar>
        <LinkRow
          leading={<AvatarIcon avatar={avatar} scale={3} />}
          title={nickname}
          description={t('avatar.edit')}
          onPress={() => navigation.navigate('EditAvatar')}
        />
        <SegmentedControl
          label={t('tabs.Profile')}
          values={SECTIONS}
          selected={section}
          getLabel={(value) => t(`profile.sections.${value}`)}
          onSelect={setSection}
        />
      </Toolbar>
      {section === 'trees' ? <OwnTreeList /> : <WalkList key={section} filter={section} />}
    </TabScreen>
  );
}
