import {
  getStateFromPath,
  type LinkingOptions,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import type { GuestParamList } from '../lib/routes';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { CodeScreen } from '../screens/signIn/CodeScreen';
import { SignInScreen } from '../screens/signIn/SignInScreen';
import { setLinkedWalkId, useSignInStore } from '../stores/signIn';
import { DOCUMENT_TITLE, LINK_PREFIXES, ROOT_PATH, useNavigationTheme } from './containerOptions';

const WALK_PATH_PATTERN = /\bwalks\/([\da-f-]{36})/i;

const Stack = createNativeStackNavigator<GuestParamList>();

const linking: LinkingOptions<GuestParamList> = {
  prefixes: LINK_PREFIXES,
  config: {
    path: ROOT_PATH,
    initialRouteName: 'SignIn',
    screens: { SignIn: 'sign-in', Code: 'code', Guidance: 'guidance' },
  },
  getStateFromPath(path, config) {
    const walkId = WALK_PATH_PATTERN.exec(path)?.[1];
    if (walkId) setLinkedWalkId(walkId);
    return getStateFromPath(path, config);
  },
};

export function GuestNavigator() {
  const theme = useNavigationTheme();
  const [queryClient] = useState(() => new QueryClient());
  const isCodeScreenOpen = useSignInStore((state) => state.isCodeScreenOpen);
  return (
    <QueryClientProvider client={queryClient}>
      <NavigationContainer linking={linking} theme={theme} documentTitle={DOCUMENT_TITLE}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          {isCodeScreenOpen && <Stack.Screen name="Code" component={CodeScreen} />}
          <Stack.Screen name="Guidance" component={GuidanceScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>
  );
}
