import { walkStateAt } from '@frutear/core/walkState';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePositionPublisher } from '../../hooks/sharing/usePositionPublisher';
import { useClockValue } from '../../hooks/useClockValue';
import { useWalk } from '../../hooks/walks/useWalk';
import { getServerTimeMs } from '../../lib/serverTime';
import { showToast } from '../../lib/toast';
import { setSharingWalk, useSharingHistoryStore } from '../../stores/sharing';
import { useTheme } from '../../styles/theme';
import { contentColumn } from '../../styles/tokens/spacing';
import { Button } from '../base/Button';
import { Icon } from '../base/Icon';
import { Row } from '../base/Layout';
import { Typography } from '../base/Typography';

/** The banner owns the publisher, so a position can never be published without it on screen. */
export function SharingBanner({ walkId }: { walkId: string }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const { data: walk } = useWalk(walkId);
  usePositionPublisher(walkId);

  const isAllowed = useClockValue(
    () =>
      walk !== undefined &&
      walk.status !== 'hidden' &&
      walk.sharing &&
      walkStateAt(walk, getServerTimeMs()) === 'live',
  );
  useEffect(() => {
    if (isAllowed) return;
    // The server has already stopped it, so no stop request is needed.
    useSharingHistoryStore.setState({ enabledWalkId: null });
    setSharingWalk(null);
    showToast(t('together.stopped'));
  }, [isAllowed, t]);

  return (
    <View style={{ backgroundColor: colours.primarySoft }}>
      <Row style={contentColumn}>
        <Icon name="access-point" />
        <Typography variant="label" colour="accent" fillsRow>
          {t('together.banner')}
        </Typography>
        <Button variant="text" label={t('together.stop')} onPress={() => setSharingWalk(null)} />
      </Row>
    </View>
  );
}
