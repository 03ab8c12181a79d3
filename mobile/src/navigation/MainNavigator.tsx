import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PLANNER_STEPS, type StackParamList } from '../lib/routes';
import { GuidanceScreen } from '../screens/GuidanceScreen';
import { PlannerScreen } from '../screens/planner/PlannerScreen';
import { EditAvatarScreen } from '../screens/profile/AvatarScreens';
import { BlockedUsersScreen } from '../screens/profile/BlockedUsersScreen';
import { DeleteAccountScreen } from '../screens/profile/DeleteAccountScreen';
import { SettingsScreen } from '../screens/profile/SettingsScreen';
import { CatalogueScreen } from '../screens/species/CatalogueScreen';
import { SpeciesScreen } from '../screens/species/SpeciesScreen';
import { MarkTreeScreen } from '../screens/trees/MarkTreeScreen';
import { TreeScreen } from '../screens/trees/TreeScreen';
import { WalkScreen } from '../screens/walks/WalkScreen';
import { setLinkedWalkId, useSignInStore } from '../stores/signIn';
import { DOCUMENT_TITLE, useNavigationTheme } from './containerOptions';
import { linking } from './linking';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();
const navigationRef = createNavigationContainerRef<StackParamList>();

export function openThread(walkId: string) {
  navigationRef.navigate('Walk', { walkId, tab: 'messages' }, { pop: true });
}

/** Opens the walk whose link was followed before sign-in. */
function openLinkedWalk() {
  const { linkedWalkId } = useSignInStore.getState();
  if (!linkedWalkId) return;
  setLinkedWalkId(null);
  navigationRef.navigate('Walk', { walkId: linkedWalkId });
}

export function MainNavigator() {
  const theme = useNavigationTheme();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
      onReady={openLinkedWalk}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="MarkTree" component={MarkTreeScreen} />
        <Stack.Screen name="Tree" component={TreeScreen} />
        <Stack.Screen name="Catalogue" component={CatalogueScreen} />
        <Stack.Screen name="Species" component={SpeciesScreen} />
        <Stack.Screen name="Walk" component={WalkScreen} />
        {PLANNER_STEPS.map((name) => (
          <Stack.Screen key={name} name={name} component={PlannerScreen} />
        ))}
        <Stack.Screen name="EditAvatar" component={EditAvatarScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Guidance" component={GuidanceScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
