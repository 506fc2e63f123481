import type { OpportunityStage, StageTotal } from '../../api/schema';

/** The stages before an outcome, in order. */
export const OPEN_STAGES: OpportunityStage[] = ['lead', 'qualified', 'proposal'];

/** The sum of `key` over the entries of `totals` whose stage is in `stages`. */
export function sumStages(
  totals: StageTotal[],
  stages: OpportunityStage[],
  key: 'opportunity_count' | 'total_minor',
): number {
  return totals
    .filter(({ stage }) => stages.includes(stage))
    .reduce((sum, total) => sum + total[key], 0);
}
