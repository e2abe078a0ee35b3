export interface ChatScreens {
  Chat: { conversationId: string };
}
