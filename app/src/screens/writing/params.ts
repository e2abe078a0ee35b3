export interface WritingScreens {
  Writing: { langCode?: string } | undefined;
  WritingHistory: undefined;
  PartnerWriting: undefined;
  /** `askAi` has the entry corrected by machine as the screen opens. */
  WritingEntry: { entryId: string; askAi?: boolean };
  WritingEditor: { entryId: string };
  WritingCorrection: { entryId: string };
}
