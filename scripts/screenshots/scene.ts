import type { Page } from '@playwright/test';
import type { ApiClient } from '@salon/api/client';
import type { Locale } from '@salon/domain/locale';

export interface SceneContext {
  page: Page;
  /** Sends requests as the scene's account. */
  api: ApiClient;
  serverUrl: string;
  locale: Locale;
}

export interface Scene {
  name: string;
  /** The e-mail address that is signed in to the preview. An unknown one gives a new account. */
  account?: string;
  /** A path in the preview of the phone app, or an absolute URL. */
  url: string | ((context: SceneContext) => Promise<string> | string);
  /** Captures the whole document instead of the viewport. */
  isFullPage?: boolean;
  /** Runs after the page has loaded. */
  interact?: (context: SceneContext) => Promise<unknown>;
}

export const DEMO_OWNER = 'demo@example.com';
