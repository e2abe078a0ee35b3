import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { ScreenProps, Screens, TabName } from './routes';

/** What one feature adds to the signed-in app. */
export interface Feature {
  tabs?: Partial<Record<TabName, ComponentType>>;
  /** At the end of a tab's header. */
  tabActions?: Partial<Record<TabName, ComponentType>>;
  screens?: {
    [Name in keyof Screens]?: { component: ComponentType<ScreenProps<Name>>; title: ParseKeys; path: string };
  };
  /** Mounted after the first frame, and for as long as a member is signed in, for work that no one screen owns. */
  Background?: ComponentType;
}
