import type { CustomerRef } from '../../api/schema';
import type { Screens } from '../../navigation/types';
import type { Coordinates } from '../../utils/geo';
import { CustomerFormScreen } from './CustomerFormScreen';
import { CustomerScreen } from './CustomerScreen';
import { OpportunityFormScreen } from './OpportunityFormScreen';
import { OpportunityScreen } from './OpportunityScreen';
import { SalesScreen } from './SalesScreen';

export type SalesParams = {
  /** With `memberId`, only the opportunities that this member owns. */
  Sales: { memberId?: string; memberName?: string } | undefined;
  Customer: { id: string };
  /** Without `id`, creates a customer. */
  CustomerForm:
    | {
        id?: string;
        /** The position of a stop on the member's route. */
        stopPosition?: Coordinates;
        /** Returns the new customer to the opportunity form below. */
        isForOpportunity?: boolean;
      }
    | undefined;
  Opportunity: { id: string };
  /** Without `id`, creates an opportunity, for `customer` if it is given. */
  OpportunityForm: { id?: string; customer?: CustomerRef } | undefined;
};

export const salesScreens: Screens<SalesParams> = {
  Sales: SalesScreen,
  Customer: CustomerScreen,
  CustomerForm: CustomerFormScreen,
  Opportunity: OpportunityScreen,
  OpportunityForm: OpportunityFormScreen,
};
