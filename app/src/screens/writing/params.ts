export interface WritingScreens {
  Writing: undefined;
}
