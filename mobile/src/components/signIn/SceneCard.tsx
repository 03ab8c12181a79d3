import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../../styles/theme';
import { FormScrollView } from '../base/KeyboardViews';

const SCENE_IMAGE: number = require('../../../assets/scene.png');

/** A frosted card over the pixel map scene. */
export function SceneCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <Image
        aria-hidden
        source={SCENE_IMAGE}
        resizeMode="cover"
        style={[StyleSheet.absoluteFill, styles.scene]}
      />
      <FormScrollView contentContainerStyle={styles.content}>
        <View style={[styles.card, { marginTop: insets.top, marginBottom: insets.bottom }]}>
          {children}
        </View>
      </FormScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colours, radius, shadow, size, space }) => ({
  screen: { flex: 1, backgroundColor: colours.floating },
  scene: { width: '100%', height: '100%' },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
  card: {
    width: '100%',
    maxWidth: size.dialog,
    gap: space.md - 4,
    backgroundColor: colours.frosted,
    borderRadius: radius.card,
    boxShadow: shadow.floating,
    padding: space.lg,
  },
}));
