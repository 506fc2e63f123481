import type { Page } from '@playwright/test';

/** Presses the last button called `name`, which is that of the topmost screen or sheet. */
export const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).last().click();

/** Presses the last segment or chip called `name`. */
export const pressRadio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name }).last().click();
