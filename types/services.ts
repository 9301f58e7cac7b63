import type { AxiosAdapter } from 'axios';

export type TokenStorage = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type ScreenReader = {
  /** Calls `listener` with the current state and at each change. Returns the unsubscribe function. */
  watchEnabled: (listener: (isEnabled: boolean) => void) => () => void;
};

/** Everything that differs between the release, the development build, the preview and tests. */
export type Services = {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  /** Answers requests instead of the network. */
  httpAdapter?: AxiosAdapter;
  screenReader: ScreenReader;
  tokenStorage: TokenStorage;
};
