import type { LinkingOptions } from '@react-navigation/native';
import type { StackParamList } from '../lib/routes';
import { LINK_PREFIXES, ROOT_PATH } from './containerOptions';

export const linking: LinkingOptions<StackParamList> = {
  prefixes: LINK_PREFIXES,
  config: {
    path: ROOT_PATH,
    // Keeps the tabs under a deep-linked screen, so that Back always has a destination.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Map: 'map', Season: 'season', Walks: 'walks', Profile: 'profile' } },
      MarkTree: 'mark',
      Tree: 'trees/:treeId',
      Catalogue: 'species',
      Species: 'species/:speciesId',
      Walk: 'walks/:walkId',
      PlanDetails: 'plan/:draftId/details',
      PlanMeeting: 'plan/:draftId/meeting',
      PlanStops: 'plan/:draftId/stops',
      PlanReview: 'plan/:draftId/review',
      EditAvatar: 'avatar',
      Settings: 'settings',
      BlockedUsers: 'settings/blocked',
      DeleteAccount: 'settings/delete',
      Guidance: 'guidance',
    },
  },
};
