import type { Page } from '@playwright/test';

import type { ScreenDefinition } from '../support/screenDefinition';
import { pressButton } from '../support/steps';

const VALID_CSV = `Name,Email,Department,Locker
Nadia Rahman,nadia@example.test,Field service,12
Owen Price,owen@example.test,Field service,14
李明,li.ming@example.test,Office,15
`;

const INVALID_CSV = `Name,Email,Role,Hire date
Nadia Rahman,nadia.example.test,employee,2026-05-01
Owen Price,owen@example.test,foreman,03/04/2027
`;

async function chooseFile(page: Page, text: string) {
  await page.evaluate((document) => daymarkDev.services.documents.setDocument(document), {
    name: 'New starters.csv',
    type: 'text/csv',
    text,
  });
  await pressButton(page, 'Choose a file');
}

async function importFile(page: Page) {
  await chooseFile(page, VALID_CSV);
  await pressButton(page, 'Import 3 people');
}

const openManager = (page: Page) =>
  page
    .getByRole('button', { name: /Manager/ })
    .first()
    .click();

const ADMIN = { login: 'admin' } as const;
const IMPORT = { ...ADMIN, route: 'MemberImport', isIsolated: true } as const;

export const screens: ScreenDefinition[] = [
  { name: 'directory', login: 'field', route: 'Directory', text: 'Everyone' },
  {
    name: 'person',
    login: 'field',
    route: 'Directory',
    steps: (page) =>
      page
        .getByRole('button', { name: /manager/i })
        .first()
        .click(),
    text: 'Direct reports',
  },
  { name: 'reporting-tree', login: 'field', route: 'ReportingTree', text: 'direct reports' },
  {
    ...ADMIN,
    name: 'reporting-tree-deep',
    route: 'ReportingTree',
    steps: (page) =>
      pressButton(page, /reports of Priya Raman/).then(() =>
        pressButton(page, /reports of Chloe Nguyen/),
      ),
    text: 'Depot operative',
  },
  {
    ...ADMIN,
    name: 'person-form',
    route: 'Members',
    steps: (page) => openManager(page).then(() => pressButton(page, 'Edit details')),
    text: 'Save details',
  },
  {
    ...ADMIN,
    name: 'offboarding',
    route: 'Members',
    steps: (page) => openManager(page).then(() => pressButton(page, 'Offboard and hand over')),
    text: 'Who takes over',
  },
  { ...ADMIN, name: 'departments', route: 'Departments', text: /^\d+ people$/ },
  {
    ...ADMIN,
    name: 'department',
    route: 'Departments',
    steps: (page) => pressButton(page, /^Field service/),
    text: 'Add people',
  },
  {
    ...ADMIN,
    name: 'department-form',
    route: 'Departments',
    steps: (page) => pressButton(page, 'Add a department'),
    text: 'New department',
  },
  { ...ADMIN, name: 'import', route: 'MemberImport', text: 'Blank template' },
  {
    ...IMPORT,
    name: 'import-preview',
    steps: (page) => chooseFile(page, VALID_CSV),
    text: 'Import 3 people',
  },
  {
    ...IMPORT,
    name: 'import-problems',
    steps: (page) => chooseFile(page, INVALID_CSV),
    text: 'Row 3 · Role',
  },
  { ...IMPORT, name: 'import-complete', steps: importFile, text: 'Import complete' },
  {
    ...IMPORT,
    name: 'import-invites',
    steps: (page) =>
      importFile(page).then(() =>
        pressButton(page, 'Share invite codes').then(() => pressButton(page, /Owen Price/)),
      ),
    text: 'Share code',
  },
];
