import { type ReactNode, useId } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createThemedStyles, useTheme } from '../../styles/theme';
import { FormScrollView } from '../base/KeyboardViews';

const SCENE_IMAGE: number = require('../../../assets/scene.png');

function SceneTint() {
  const { dark, mapColours } = useTheme();
  // Gradient ids are global on the web, and two sign-in screens can be mounted at once.
  const gradientId = useId();
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={mapColours.markerLine} stopOpacity={dark ? 0.65 : 0.15} />
          <Stop offset="1" stopColor={mapColours.markerLine} stopOpacity={0.85} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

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
      <SceneTint />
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
