import type { AxiosAdapter } from 'axios';
import type { View } from 'react-native';
import type { ComponentType } from 'react';
import type { WritingDirection } from '@/lib/languages';
import type {
  IdentityProvider,
  PlatformSignInRequest,
  ServerEvent,
  SubscribeMessage,
} from '@/types/api';
import type { AudioPlayer } from '@/types/audioPlayer';
import type { Billing } from '@/types/billing';
import type { CaseMapProps } from '@/types/caseMap';
import type { FileStorage } from '@/types/fileStorage';
import type { PushService } from '@/types/pushService';
import type { WebPageProps } from '@/types/webPage';
import type { WidgetService } from '@/types/widgets';
import type { PagerProps } from '@/types/pager';

export type TokenStorage = {
  getToken: () => Promise<string | null>;
  setToken: (token: string) => Promise<void>;
  deleteToken: () => Promise<void>;
};

export type ScreenReader = {
  /** Calls `listener` with the current state and at each change. Returns the unsubscribe function. */
  watchEnabled: (listener: (isEnabled: boolean) => void) => () => void;
};

export type LayoutDirection = {
  /** Returns the direction that the app started with, which only a reload changes. */
  getDirection: () => WritingDirection;
  /** Sets the direction of every later start, and reloads the app. */
  reloadWithDirection: (direction: WritingDirection) => Promise<void>;
};

export type CrashReporter = {
  /** Reports an error that the app caught. Email addresses, tokens and queries are removed. */
  reportError: (error: unknown) => void;
};

export type EventSocket = {
  send: (message: SubscribeMessage) => void;
  /** No listener is called afterwards. */
  close: () => void;
};

export type EventSocketListeners = {
  onOpen: () => void;
  onEvent: (event: ServerEvent) => void;
  /** The attempt failed, or the connection ended without a call of `close`. */
  onClose: () => void;
};

export type OpenEventSocket = (url: string, listeners: EventSocketListeners) => EventSocket;

/** Opens the system's share sheet. A dismissed sheet is not an error. */
export type ShareService = {
  /** Shares the view as a PNG of `width` by `height` pixels. */
  shareView: (view: View, image: { width: number; height: number; title: string }) => Promise<void>;
  shareText: (content: { text: string; url?: string }) => Promise<void>;
};

export type PlatformCredential = Pick<PlatformSignInRequest, 'identityToken' | 'authorizationCode'>;

/** Opens the provider's interface. Resolves with null if the reader cancels; rejects on failure. */
export type RequestCredential = (nonceHash: string) => Promise<PlatformCredential | null>;

/** A provider that this build has no client ID for is null. */
export type PlatformSignIn = Record<IdentityProvider, RequestCredential | null>;

/** Everything that differs between the release, the development build, the preview and tests. */
export type Services = {
  /** The server's origin, with no trailing slash. */
  apiUrl: string;
  audioPlayer: AudioPlayer;
  /** Null in a build without a store adapter. */
  billing: Billing | null;
  CaseMap: ComponentType<CaseMapProps>;
  /** Null in a build without Firebase's configuration files. */
  crashReporter: CrashReporter | null;
  /** Answers requests instead of the network. */
  httpAdapter?: AxiosAdapter;
  fileStorage: FileStorage;
  layoutDirection: LayoutDirection;
  /** The origin of shared links, with no trailing slash. */
  linkOrigin: string;
  openEventSocket: OpenEventSocket;
  Pager: ComponentType<PagerProps>;
  platformSignIn: PlatformSignIn;
  pushService: PushService;
  screenReader: ScreenReader;
  shareService: ShareService;
  tokenStorage: TokenStorage;
  WebPage: ComponentType<WebPageProps>;
  widgetService: WidgetService;
};
