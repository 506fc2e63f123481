import type { navigationRef } from '../app/navigation/NavigationRoot';
import type { Runtime } from '../app/runtime';
import type { DevServices } from './services';

/** What the dev entry exposes to browser checks and the console, as `globalThis.daymarkDev`. */
export interface DaymarkDev {
  services: DevServices;
  runtime: Runtime;
  navigationRef: typeof navigationRef;
  /** Hides or shows the dev panel's button, for screenshots. */
  setPanelVisible(isVisible: boolean): void;
}

declare global {
  var daymarkDev: DaymarkDev;
}
