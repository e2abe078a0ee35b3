export interface AccountScreens {
  EditProfile: undefined;
  Privacy: undefined;
  Rules: undefined;
}
