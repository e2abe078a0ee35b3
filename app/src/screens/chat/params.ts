export interface ChatScreens {
  /** With `sought`, the chat goes to the message that has this `seq`. */
  Chat: { conversationId: string; sought?: { seq: number } };
  ChatSearch: { conversationId: string };
}
