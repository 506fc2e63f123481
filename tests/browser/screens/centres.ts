import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton, pressRadio } from '../support/steps';

export const screens: ScreenDefinition[] = [
  { name: 'model-centre', login: 'admin', route: 'ModelCentre', text: 'Business trip' },
  {
    name: 'form-builder',
    login: 'admin',
    route: 'ModelCentre',
    steps: async (page) => {
      await pressButton(page, /Purchase.*fields/);
      await pressButton(page, /Total cost/);
    },
    text: 'Remove field',
  },
  {
    name: 'form-preview',
    login: 'admin',
    route: 'ModelCentre',
    steps: async (page) => {
      await pressButton(page, /Business trip.*fields/);
      await pressRadio(page, 'Preview');
    },
    text: 'This is what members see',
  },
  { name: 'process-centre', login: 'admin', route: 'ProcessCentre', text: 'Spending approval' },
  {
    name: 'pending-requests',
    login: 'admin',
    route: 'ProcessCentre',
    steps: (page) => pressRadio(page, 'Pending requests'),
    text: /Cordless drain auger/,
  },
  {
    name: 'flow-editor',
    login: 'admin',
    route: 'ProcessCentre',
    steps: async (page) => {
      await pressButton(page, /Spending approval/);
      await pressButton(page, /2\. Finance/);
    },
    text: 'Remove step',
  },
  {
    name: 'flow-preview',
    login: 'admin',
    route: 'ProcessCentre',
    steps: async (page) => {
      await pressButton(page, /Spending approval/);
      await pressButton(page, /^Submitted by/);
      await pressButton(page, /Dmitri Volkov/);
      await page.getByText(/Not needed/).scrollIntoViewIfNeeded();
    },
    text: /Not needed/,
  },
];
