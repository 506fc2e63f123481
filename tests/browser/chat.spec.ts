import { expect, type Page } from '@playwright/test';

import { openFoundMessage } from './screens/chat';
import { showScreen } from './support/appPage';
import { test } from './support/fixtures';

const MESSAGE_COUNT = 120;
/** Under half a row. A browser lacks the native scroll anchor, so FlashList's correction is inexact. */
const MAX_SHIFT_PX = 20;

/** Sends numbered messages to a new group, and opens it at the one with `foundText`, or at its end. */
async function openLongThread(page: Page, foundText?: string) {
  await showScreen(page, {
    name: 'long-thread',
    login: 'employee',
    route: 'Chat',
    async steps() {
      await page.evaluate(async (messageCount) => {
        const { api } = daymarkDev.runtime;
        const { items } = await api.get('/members');
        const member_ids = items.slice(0, 2).map(({ id }) => id);
        const { id } = await api.post('/threads', { body: { title: 'History', member_ids } });
        for (let index = 1; index <= messageCount; index++) {
          const body = `Note ${index}.${' More text.'.repeat(index % 7)}`;
          await api.post('/threads/{id}/messages', { path: { id }, body: { body } });
        }
      }, MESSAGE_COUNT);
      if (foundText) await openFoundMessage(page, foundText);
      else await page.getByRole('button', { name: /^History/ }).click();
    },
    text: /members$/,
  });
}

const findMessage = (page: Page, text: string) =>
  page.getByRole('button', { name: new RegExp(`^You, ${text}`) });

test('a thread opens at a found message, and pages down to its end', async ({
  isolatedPage: page,
}) => {
  await openLongThread(page, 'Note 40.');
  await expect(findMessage(page, 'Note 40\\..*highlighted')).toBeInViewport({ ratio: 1 });

  await page.mouse.move(20, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 5_000);
    await expect(findMessage(page, `Note ${MESSAGE_COUNT}\\.`)).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test('a thread pages upward in position, and sending returns to its end', async ({
  isolatedPage: page,
}) => {
  let releasePage = () => {};
  const isReleased = new Promise<void>((resolve) => (releasePage = resolve));
  await page.route(/messages\?cursor=/, (route) => isReleased.then(() => route.fallback()));
  await openLongThread(page);
  await expect(findMessage(page, `Note ${MESSAGE_COUNT}\\.`)).toBeInViewport();

  const anchor = findMessage(page, 'Note 73\\.');
  await page.mouse.move(20, 400);
  await expect(async () => {
    await page.mouse.wheel(0, -5_000);
    await expect(page.getByLabel('Earlier messages')).toBeInViewport({ timeout: 500 });
  }).toPass();
  const expectedY = (await anchor.boundingBox())?.y ?? NaN;
  releasePage();

  await expect(findMessage(page, 'Note 71\\.')).toBeVisible();
  const measureShift = async () => Math.abs(((await anchor.boundingBox())?.y ?? NaN) - expectedY);
  await expect.poll(measureShift).toBeLessThan(MAX_SHIFT_PX);

  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('The gauge reads 1.5 bar');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: /Choose a photo/ }).click();
  await expect(page.getByLabel('Remove photo')).toBeVisible();
  await page.getByRole('button', { name: 'Send', exact: true }).click();

  await expect(findMessage(page, 'Photo, The gauge reads 1.5 bar, .*Sent')).toBeInViewport();
});
