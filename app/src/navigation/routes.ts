import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountScreens } from '../screens/account/params';
import type { AssistScreens } from '../screens/assist/params';
import type { ChatScreens } from '../screens/chat/params';
import type { CorrectionsScreens } from '../screens/corrections/params';
import type { DecksScreens } from '../screens/decks/params';
import type { DiscoverScreens } from '../screens/discover/params';
import type { ExpressionsScreens } from '../screens/expressions/params';
import type { RoomsScreens } from '../screens/rooms/params';
import type { SafetyScreens } from '../screens/safety/params';
import type { TransferScreens } from '../screens/transfer/params';
import type { WritingScreens } from '../screens/writing/params';

export type TabName = 'Discover' | 'Chats' | 'Rooms' | 'Practice' | 'Settings';
export type TabParams = Record<TabName, undefined>;

/**
 * The screens above the tabs. Only the parameters in a screen's path survive a reload on the web:
 * the others may hold users' text, and are kept out of the address.
 */
export interface Screens
  extends
    AccountScreens,
    AssistScreens,
    ChatScreens,
    CorrectionsScreens,
    DecksScreens,
    DiscoverScreens,
    ExpressionsScreens,
    RoomsScreens,
    SafetyScreens,
    TransferScreens,
    WritingScreens {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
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
