import type { Screens } from '../../navigation/types';
import { restrictToPermission } from '../organisation/restrictToPermission';
import { ClaimExportScreen } from './ClaimExportScreen';
import { ClaimPaymentScreen } from './ClaimPaymentScreen';
import { ExpenseCategoriesScreen } from './ExpenseCategoriesScreen';
import { ExpenseCategoryFormScreen } from './ExpenseCategoryFormScreen';
import { ExpensesScreen } from './ExpensesScreen';
import { MileageSettingsScreen } from './MileageSettingsScreen';
import type { PaymentStatus } from './paymentStatuses';
import { ToPayScreen } from './ToPayScreen';

export type ExpensesParams = {
  /** The claims of `memberId`, or the caller's. */
  Expenses: { memberId?: string; memberName?: string } | undefined;
  ToPay: undefined;
  ClaimPayment: { requestIds: string[]; totalMinor: number };
  ClaimExport: { status: PaymentStatus };
  ExpenseCategories: undefined;
  ExpenseCategoryForm: { categoryId?: string } | undefined;
  MileageSettings: undefined;
};

export const expensesScreens: Screens<ExpensesParams> = {
  Expenses: ExpensesScreen,
  ToPay: restrictToPermission('finance', ToPayScreen),
  ClaimPayment: restrictToPermission('finance', ClaimPaymentScreen),
  ClaimExport: restrictToPermission('finance', ClaimExportScreen),
  ExpenseCategories: restrictToPermission('finance', ExpenseCategoriesScreen),
  ExpenseCategoryForm: restrictToPermission('finance', ExpenseCategoryFormScreen),
  MileageSettings: restrictToPermission('finance', MileageSettingsScreen),
};
