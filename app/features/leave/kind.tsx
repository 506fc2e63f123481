import type { KindDefinition } from '../workflow/kindDefinition';

/** A request for time off. */
export const leaveKind: KindDefinition = { label: 'Leave', icon: 'sunny-outline', tone: 'violet' };
