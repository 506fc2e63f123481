import { expect } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

const MIN_TARGET_SIZE = 44;
const EMPTY_WEEK = '2027-01-25';

export const screens: ScreenDefinition[] = [
  { name: 'schedule', login: 'manager', route: 'Schedule', text: 'Ben' },
  {
    name: 'schedule-narrow',
    login: 'admin',
    route: 'Schedule',
    arrange: (page) => page.setViewportSize({ width: 320, height: 640 }),
    async steps(page) {
      const cell = await page
        .getByRole('button', { name: /, Monday/ })
        .first()
        .boundingBox();
      expect(cell?.width).toBeGreaterThanOrEqual(MIN_TARGET_SIZE);
    },
    text: 'Ben',
  },
  { name: 'schedule-employee', login: 'field', route: 'Schedule', text: 'Callum' },
  {
    name: 'schedule-assign',
    login: 'manager',
    route: 'Schedule',
    steps: (page) => pressButton(page, /^Ben Kovac, Thursday/),
    text: 'Assigned',
  },
  {
    name: 'schedule-menu',
    login: 'admin',
    route: 'Schedule',
    steps: (page) => pressButton(page, 'More'),
    text: 'Copy last week',
  },
  {
    name: 'autofill',
    login: 'manager',
    route: 'Autofill',
    params: { weekStart: EMPTY_WEEK },
    text: 'It keeps existing shifts',
  },
  {
    name: 'autofill-preview',
    login: 'manager',
    route: 'SchedulePreview',
    params: { source: 'autofill', weekStart: EMPTY_WEEK },
    text: 'Ben',
  },
  {
    name: 'autofill-open-positions',
    login: 'manager',
    route: 'SchedulePreview',
    params: { source: 'autofill', weekStart: '2027-03-01' },
    steps: (page) => pressRadio(page, /open position/),
    text: /\d+ open$/,
  },
  {
    name: 'autofill-applied',
    login: 'manager',
    route: 'Schedule',
    params: { date: EMPTY_WEEK },
    async steps(page) {
      await pressButton(page, 'Auto-fill');
      await pressButton(page, 'Preview');
      await pressButton(page, 'Apply');
    },
    text: /shifts added/,
    isIsolated: true,
  },
  { name: 'upcoming-shifts', login: 'field', route: 'UpcomingShifts', text: 'Swap' },
  {
    name: 'swap-form',
    login: 'field',
    route: 'UpcomingShifts',
    async steps(page) {
      await page.getByRole('button', { name: 'Swap' }).first().click();
      await pressButton(page, /^Colleague/);
      await pressButton(page, /Grace Okafor/);
    },
    text: 'already has a shift',
    isIsolated: true,
  },
  {
    name: 'swap-detail',
    login: 'manager',
    route: 'Requests',
    async steps(page) {
      await pressRadio(page, /To approve/);
      await pressButton(page, /Shift swap with/);
    },
    text: 'In exchange',
  },
  {
    name: 'swap-offer',
    login: 'field',
    route: 'Requests',
    async steps(page) {
      await pressRadio(page, /To approve/);
      await pressButton(page, /Shift swap with Ben/);
    },
    text: 'Decline',
  },
  { name: 'minimum-rest', login: 'admin', route: 'ScheduleSettings', text: 'Rest between shifts' },
  { name: 'shift-templates', login: 'admin', route: 'ShiftTemplates', text: 'Night' },
  {
    name: 'shift-template-form',
    login: 'admin',
    route: 'ShiftTemplates',
    steps: (page) => pressButton(page, /^Night/),
    text: 'ends the next day',
  },
];
