import type { Request } from '../../../api/schema';
import { useApi } from '../../../hooks';
import { MemberSheet } from '../../organisation/components/MemberSheet';
import { useRequestAction } from '../useRequestAction';

/** Gives the current step of `request` to another member. It is open while `request` is set. */
export function ReassignSheet({ request, onClose }: { request?: Request; onClose: () => void }) {
  const api = useApi();
  const reassign = useRequestAction({
    request: ({ id, step, memberId }: Request & { memberId: string }) =>
      api.post('/requests/{id}/reassign', { path: { id }, body: { member_id: memberId, step } }),
    successMessage: 'Request reassigned',
  });

  return (
    <MemberSheet
      title="Reassign to"
      isOpen={request !== undefined}
      onClose={onClose}
      excludedIds={request && [request.member_id]}
      selectedIds={[]}
      onSelect={(member) => {
        onClose();
        if (request) void reassign.run({ ...request, memberId: member.id });
      }}
    />
  );
}
