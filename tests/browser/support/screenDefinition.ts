import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { RootParams, ScreenName, TabParams } from '../../../app/navigation/types';

/** A demo member, named by the part of their email address before the @. */
export type Login = 'admin' | 'manager' | 'field' | 'employee';

/** One state of one screen. It produces two screenshots and one browser check. */
export interface ScreenDefinition {
  /** The screenshot's file name, in kebab case. */
  name: string;
  /** Omit for a signed-out screen. */
  login?: Login;
  /** The stack route or tab to open. Omit for the first screen. */
  route?: ScreenName | keyof TabParams;
  params?: RootParams[ScreenName];
  /** Runs before sign-in, for example to change a stand-in or intercept a request. */
  arrange?: (page: Page) => Promise<unknown>;
  /** Runs after `route` opens. */
  steps?: (page: Page) => Promise<unknown>;
  /** Visible once the screen is ready. */
  text: string | RegExp;
  /** Gives the screen a page and a server of its own. Set it to change a stand-in or save data. */
  isIsolated?: boolean;
}

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');

/** Returns the `screens` export of each file in screens/, with the file's name as the domain. */
export function listScreens() {
  const requireScreens = createRequire(__filename);
  return readdirSync(SCREENS_DIRECTORY).flatMap((fileName) => {
    const screens: ScreenDefinition[] = requireScreens(`../screens/${fileName}`).screens;
    return screens.map((screen) => ({ ...screen, domain: path.parse(fileName).name }));
  });
}
