export interface AssistScreens {
  Translate: undefined;
}
