import type { ReportTargetType } from '@sle/core';

export interface SafetyScreens {
  /** `userId` is whom the report is about, and may then be blocked. */
  Report: { targetType: ReportTargetType; targetId: string; userId?: string; correctionId?: string };
  Feedback: undefined;
  ReportQueue: undefined;
  Suspensions: undefined;
  ReceivedFeedback: undefined;
  ModerationLog: undefined;
}
