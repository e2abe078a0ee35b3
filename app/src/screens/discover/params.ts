export interface DiscoverScreens {
  Profile: { userId: string };
  BlockedUsers: undefined;
}
