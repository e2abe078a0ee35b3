import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabName = 'Discover' | 'Chats' | 'Practice' | 'Settings';
export type TabParams = Record<TabName, undefined>;

/** What an expression starts as when it is saved from a chat. */
export interface ExpressionSeed {
  source: 'chat';
  /** The whole sentence. From a chat, the user may pick some of its words. */
  text: string;
  meaning?: string;
  /** The text's language if it is known, or else the likely ones, most likely first. */
  langCodes: string[];
}

/**
 * The screens above the tabs. Only the parameters in a screen's path survive a reload on the web:
 * the others may hold users' text, and are kept out of the address.
 */
export interface Screens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Profile: { userId: string };
  EditProfile: undefined;
  Chat: { conversationId: string };
  CorrectionEditor: { conversationId: string; messageId: string; original?: string };
  BlockedUsers: undefined;
  Expressions: undefined;
  ExpressionEditor: { expressionId?: string; seed?: ExpressionSeed } | undefined;
  Review: { langCode?: string } | undefined;
}

export type StackParams = { [Name in keyof Screens]: Screens[Name] };
export type ScreenProps<Name extends keyof Screens> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation types `useNavigation`
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- as above
    interface RootParamList extends StackParams {}
  }
}
