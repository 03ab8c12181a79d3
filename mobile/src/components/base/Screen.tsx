import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { contentColumn } from '../../styles/tokens/spacing';
import { Button } from './Button';
import { FormScrollView } from './KeyboardViews';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

interface ScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** A stack screen: a header with a back button above `children`. */
export function Screen({
  title,
  actions,
  onBack,
  children,
}: ScreenProps & { onBack?: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <View style={styles.screen}>
      <View style={[styles.headerBar, { paddingTop: insets.top }]}>
        <Row gap="xs" style={styles.header}>
          <Button
            shape="icon"
            variant="plain"
            icon="arrow-left"
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
          <Typography
            variant="heading"
            aria-level={1}
            numberOfLines={2}
            fillsRow
            style={styles.title}
          >
            {title}
          </Typography>
          {actions}
        </Row>
      </View>
      {children}
    </View>
  );
}

/** A tab's root screen: a large title above `children`. */
export function TabScreen({ title, actions, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <Row style={styles.tabHeader}>
        <Typography variant="title" fillsRow>
          {title}
        </Typography>
        {actions}
      </Row>
      {children}
    </View>
  );
}

/** Fixed content between the header and the scrolling body. */
export function Toolbar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <Column style={styles.toolbar}>{children}</Column>;
}

export function ScrollBody({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { space } = useTheme();
  return (
    <FormScrollView
      tabIndex={0}
      contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.md }]}
    >
      {children}
    </FormScrollView>
  );
}

export function Footer({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.footerBar, { paddingBottom: insets.bottom }]}>
      <Column style={styles.footer}>{children}</Column>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, space }) => ({
  screen: { flex: 1, backgroundColor: colours.background },
  headerBar: { backgroundColor: colours.surface, borderBottomWidth: 1, borderColor: colours.line },
  header: { ...contentColumn, minHeight: 56, paddingHorizontal: space.xs },
  title: { lineHeight: 23 },
  tabHeader: { ...contentColumn, minHeight: 60, paddingTop: space.md },
  toolbar: { ...contentColumn, paddingTop: space.md - 4, paddingBottom: space.xs },
  body: { ...contentColumn, gap: space.md, paddingTop: space.md - 4 },
  footerBar: { backgroundColor: colours.surface, borderTopWidth: 1, borderColor: colours.line },
  footer: { ...contentColumn, paddingVertical: space.md - 4 },
}));
