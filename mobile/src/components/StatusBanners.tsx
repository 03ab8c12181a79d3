import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSharingStore } from '../stores/sharing';
import { createThemedStyles } from '../styles/theme';
import { Icon } from './base/Icon';
import { Row } from './base/Layout';
import { Typography } from './base/Typography';
import { SharingBanner } from './together/SharingBanner';

/** Shows the offline and position-sharing banners above every screen. */
export function StatusBanners({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const sharingWalkId = useSharingStore((state) => state.walkId);
  const hasBanner = !isOnline || sharingWalkId !== null;
  // A banner covers the top inset, so the screens below must not add it again.
  const contentInsets = useMemo(
    () => (hasBanner ? { ...insets, top: 0 } : insets),
    [hasBanner, insets],
  );

  return (
    <>
      <View style={hasBanner && { paddingTop: insets.top }}>
        {!isOnline && (
          <Row role="status" aria-live="polite" style={styles.offline}>
            <Icon name="cloud-off-outline" size={16} colour="warning" />
            <Typography variant="label" colour="warning">
              {t('common.offline')}
            </Typography>
          </Row>
        )}
        {sharingWalkId && <SharingBanner walkId={sharingWalkId} />}
      </View>
      <SafeAreaInsetsContext value={contentInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createThemedStyles(({ colours, space }) => ({
  offline: {
    backgroundColor: colours.warningSoft,
    justifyContent: 'center',
    padding: space.xs + 2,
  },
}));
