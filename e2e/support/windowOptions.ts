import type { CartLine, Locale } from '@petik/domain';

export interface Login {
  email: string;
  password: string;
}

export interface WindowOptions {
  /** Signed in before the app starts. */
  user?: Login;
  /** A route with its parameters, such as `/Tabs/Cart` or `/ProductDetail?productId=tomato`. */
  path?: string;
  /** The stored cart lines of `user`. */
  cart?: CartLine[];
  locale?: Locale;
  /** Stores no locale, so that the language picker shows. */
  isFirstLaunch?: boolean;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  safeAreaInsets?: { top: number; bottom: number };
  deviceScaleFactor?: number;
  timezoneId?: string;
  /** Left out, the permission is undetermined, and the push fake grants it when asked. */
  pushPermission?: 'granted' | 'denied';
  pushToken?: string;
  /** Further local storage entries. */
  storage?: Record<string, string>;
  /** With `false` the window stays blank, so that the network can be set up before `goTo`. */
  shouldLaunch?: boolean;
  /** Any page error or `console.error` that matches none of these fails the test. */
  expectedErrors?: RegExp[];
}
