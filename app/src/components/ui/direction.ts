import type { Direction } from '@sle/core';
import { createContext } from 'react';

/** The interface's direction. Every text reads it, which costs less than listening to i18next. */
export const InterfaceDirection = createContext<Direction>('ltr');
