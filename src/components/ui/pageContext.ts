import { createContext, type ReactNode } from 'react';

/** True on a tab's screen, which has no back button and sits above the tab bar. */
export const IsTabScreenContext = createContext(false);

/** A strip that every page shows at the top of its sheet. */
export const PageStatusContext = createContext<ReactNode>(null);
