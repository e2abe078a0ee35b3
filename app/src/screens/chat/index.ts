import { ChatBackground } from '../../components/chat/ChatBackground';
import type { Feature } from '../../navigation/feature';
import { ChatScreen } from './ChatScreen';
import { ChatSearchScreen } from './ChatSearchScreen';
import { ChatsScreen } from './ChatsScreen';

export const chatFeature: Feature = {
  tabs: { Chats: ChatsScreen },
  screens: {
    Chat: { component: ChatScreen, title: 'chat.title', path: 'chats/:conversationId' },
    ChatSearch: {
      component: ChatSearchScreen,
      title: 'chat.search.title',
      path: 'chats/:conversationId/search',
    },
  },
  Background: ChatBackground,
};
