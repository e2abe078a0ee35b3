export interface CorrectionsScreens {
  CorrectionEditor: { conversationId: string; messageId: string; original?: string };
  MyCorrections: undefined;
}
