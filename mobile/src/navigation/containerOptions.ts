import { DarkTheme, DefaultTheme, type Theme } from '@react-navigation/native';
import { API_URL } from '../lib/config';
import { useTheme } from '../styles/theme';

export const LINK_PREFIXES = ['frutear://', API_URL];

/** The server serves the web app under this path. */
export const ROOT_PATH = 'app';

export const DOCUMENT_TITLE = { formatter: () => 'Frutear' };

export function useNavigationTheme(): Theme {
  const { dark, colours } = useTheme();
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colours.accent,
      background: colours.background,
      card: colours.surface,
      text: colours.text,
      border: colours.line,
      notification: colours.live,
    },
  };
}
