import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export const WALK_TABS = ['plan', 'messages', 'together'] as const;
export type WalkTab = (typeof WALK_TABS)[number];

export const PLANNER_STEPS = ['PlanDetails', 'PlanMeeting', 'PlanStops', 'PlanReview'] as const;
export type PlannerStepName = (typeof PLANNER_STEPS)[number];

export type GuestParamList = { SignIn: undefined; Code: undefined; Guidance: undefined };

export type TabParamList = {
  Map: undefined;
  Season: undefined;
  Walks: undefined;
  Profile: undefined;
};

export type StackParamList = Record<PlannerStepName, { draftId: string }> & {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MarkTree: undefined;
  Tree: { treeId: string };
  Catalogue: undefined;
  Species: { speciesId: string };
  Walk: { walkId: string; tab?: WalkTab };
  EditAvatar: undefined;
  Settings: undefined;
  BlockedUsers: undefined;
  DeleteAccount: undefined;
  Guidance: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
export type GuestScreenProps<Name extends keyof GuestParamList> = NativeStackScreenProps<
  GuestParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends StackParamList {}
  }
}
