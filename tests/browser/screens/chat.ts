import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton } from '../support/steps';

const typeMessage = (page: Page, text: string) =>
  page.getByRole('textbox', { name: 'Message', exact: true }).fill(text);

/** Opens the thread of the first message that a search for `text` finds, at that message. */
export function openFoundMessage(page: Page, text: string) {
  return page.evaluate(async (q) => {
    const { messages } = await daymarkDev.runtime.api.get('/search', { query: { q } });
    const message = messages[0]?.message;
    if (!message) throw new Error(`No message contains "${q}"`);
    daymarkDev.navigationRef.navigate('Thread', { id: message.thread_id, messageId: message.id });
  }, text);
}

/** Opening a thread marks it read, so each definition that does it is isolated. */
function defineThreadScreen(
  name: string,
  text: ScreenDefinition['text'],
  steps?: ScreenDefinition['steps'],
): ScreenDefinition {
  return {
    name,
    login: 'field',
    route: 'Chat',
    isIsolated: true,
    steps: async (page) => {
      await pressButton(page, /^Field team/);
      await steps?.(page);
    },
    text,
  };
}

export const screens: ScreenDefinition[] = [
  { name: 'chat', login: 'manager', route: 'Chat', text: 'Team leads' },
  { name: 'new-group', login: 'field', route: 'NewGroup', text: 'Aisha Rahman' },
  {
    name: 'new-group-name',
    login: 'field',
    route: 'NewGroup',
    isIsolated: true,
    steps: async (page) => {
      await page.getByRole('checkbox', { name: /Aisha Rahman/ }).click();
      await page.getByRole('button', { name: /^Continue/ }).click();
    },
    text: 'Create group',
  },
  defineThreadScreen('thread', /24 litre/),
  {
    name: 'thread-found-message',
    login: 'field',
    route: 'Chat',
    isIsolated: true,
    steps: (page) => openFoundMessage(page, 'Same thing last spring'),
    text: /last spring/,
  },
  defineThreadScreen('thread-reply', /Couldn’t send/, async (page) => {
    await page.route('**/threads/*/messages', (route) =>
      route.request().method() === 'POST' ? route.fulfill({ status: 403 }) : route.fallback(),
    );
    await typeMessage(page, 'On my way up now.');
    await pressButton(page, /^Send$/);
    await pressButton(page, /^Grace Okafor, @Ben/);
    await pressButton(page, /Reply$/);
    await typeMessage(page, 'Thanks @ma');
  }),
  defineThreadScreen('message-actions', 'Make a task', (page) =>
    pressButton(page, /^Aisha Rahman, There’s/),
  ),
  defineThreadScreen('thread-details', 'Leave group', (page) => pressButton(page, /, details$/)),
];
