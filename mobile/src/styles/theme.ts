import { StyleSheet, useColorScheme } from 'react-native';
import { darkColours, lightColours, mapColours } from './tokens/colours';
import { radius, shadow } from './tokens/shape';
import { size, space } from './tokens/spacing';
import { font, typography } from './tokens/typography';

const light = {
  dark: false,
  colours: lightColours,
  mapColours,
  space,
  size,
  radius,
  shadow,
  font,
  typography,
};

export type Theme = typeof light;

const dark: Theme = { ...light, dark: true, colours: darkColours };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? dark : light;
}

/** Creates the light and dark style sheets once. Returns a hook that selects the active one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return useTheme().dark ? darkSheet : lightSheet;
  };
}
