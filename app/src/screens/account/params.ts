export interface AccountScreens {
  EditProfile: undefined;
}
