import { type ReactNode, useState } from 'react';
import {
  Animated,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.8;

interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A Pressable that shrinks and dims slightly while pressed. */
export function Touchable({ style, ...pressableProps }: TouchableProps) {
  const [scale] = useState(() => new Animated.Value(1));
  const opacity = scale.interpolate({
    inputRange: [PRESSED_SCALE, 1],
    outputRange: [PRESSED_OPACITY, 1],
  });

  function animateScale(toValue: number) {
    Animated.spring(scale, {
      toValue,
      speed: 50,
      bounciness: 0,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      style={[style, { opacity, transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
