import { useTranslation } from 'react-i18next';
import { Card } from '../components/base/Card';
import { IconDisc } from '../components/base/EmptyState';
import { ListRow } from '../components/base/ListRow';
import { Screen, ScrollBody } from '../components/base/Screen';

const GUIDELINES = [
  { id: 'privateLand', icon: 'home-outline' },
  { id: 'publicLand', icon: 'hand-back-right-outline' },
  { id: 'leaveFruit', icon: 'bird' },
  { id: 'wash', icon: 'water-outline' },
  { id: 'identify', icon: 'magnify' },
] as const;

export function GuidanceScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('guidance.title')}>
      <ScrollBody>
        {GUIDELINES.map(({ id, icon }) => (
          <Card key={id}>
            <ListRow
              leading={<IconDisc icon={icon} />}
              title={t(`guidance.${id}.title`)}
              description={t(`guidance.${id}.text`)}
            />
          </Card>
        ))}
      </ScrollBody>
    </Screen>
  );
}
