export const microphoneAccesses = ['granted', 'denied', 'undetermined'] as const;
export type MicrophoneAccess = (typeof microphoneAccesses)[number];
