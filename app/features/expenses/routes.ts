import type { Screens } from '../../navigation/types';

export type ExpensesParams = Record<never, never>;

export const expensesScreens: Screens<ExpensesParams> = {};
