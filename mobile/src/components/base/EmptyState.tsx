import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** Actions. */
  children?: ReactNode;
}

export function IconDisc({ icon }: { icon: IconName }) {
  const styles = useStyles();
  return (
    <View style={styles.disc}>
      <Icon name={icon} size={28} />
    </View>
  );
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const styles = useStyles();
  return (
    <Column style={styles.centered}>
      <IconDisc icon={icon} />
      <Typography variant="heading" isCentered>
        {title}
      </Typography>
      {message ? (
        <Typography colour="muted" isCentered>
          {message}
        </Typography>
      ) : null}
      {children && <View style={styles.actions}>{children}</View>}
    </Column>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colours } = useTheme();
  return (
    <View style={styles.centered}>
      <ActivityIndicator aria-label={t('common.loading')} size="large" color={colours.primary} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radius, size, space }) => ({
  centered: {
    flexGrow: 1,
    alignItems: 'center',
    alignSelf: 'center',
    justifyContent: 'center',
    maxWidth: size.dialog,
    width: '100%',
    padding: space.md,
  },
  actions: { marginTop: space.sm },
  disc: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.primarySoft,
    borderRadius: radius.pill,
  },
}));
