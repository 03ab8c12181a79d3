import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { useTheme } from '../../styles/theme';
import type { ColourName } from './Typography';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ColourName;
}

export function Icon({ name, size = 20, colour = 'accent' }: IconProps) {
  const { colours } = useTheme();
  // The fixed frame prevents a layout shift when the icon font finishes loading.
  return (
    <View
      aria-hidden
      style={{ width: size, height: size, alignItems: 'center', justifyContent: 'center' }}
    >
      <MaterialCommunityIcons name={name} size={size} color={colours[colour]} />
    </View>
  );
}
