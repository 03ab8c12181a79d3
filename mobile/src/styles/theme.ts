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

/** Builds a style sheet for each scheme once, and returns the hook that picks between them. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
) {
  const lightSheet = StyleSheet.create(build(light));
  const darkSheet = StyleSheet.create(build(dark));
  return function useStyles() {
    return useTheme().dark ? darkSheet : lightSheet;
  };
}
