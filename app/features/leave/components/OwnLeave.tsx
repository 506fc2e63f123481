import type { Request } from '../../../api/schema';
import { PagedList, SectionHeader } from '../../../components';
import { useMember } from '../../../hooks';
import { formatDateRange } from '../../../utils/dateRange';
import { RequestRow } from '../../workflow/components/RequestRow';
import { useRequests } from '../../workflow/queries';
import { Balances } from './Balances';

/** Always shows the dates, where `RequestRow` would show an approver's comment or an age. */
function LeaveRow({ request }: { request: Request }) {
  const { start_date, end_date } = request;
  return (
    <RequestRow
      request={request}
      subtitle={start_date && end_date && formatDateRange(start_date, end_date)}
    />
  );
}

/** The caller's balances above their leave requests. `refetch` reloads both. */
export function OwnLeave({ refetch }: { refetch: () => Promise<unknown> }) {
  const member = useMember();
  const requests = useRequests({ view: 'mine', kinds: ['leave'] });
  // One failure state serves the whole screen, and its retry also reloads the balances.
  const hasFailed = requests.isError && !requests.data;

  return (
    <PagedList
      query={{ ...requests, refetch }}
      getKey={(request) => request.id}
      renderItem={(request) => <LeaveRow request={request} />}
      empty={{
        icon: 'sunny-outline',
        tone: 'violet',
        title: 'No leave yet',
        message: 'Request time off and follow it here.',
      }}
      header={
        !hasFailed && (
          <>
            <Balances memberId={member.id} />
            <SectionHeader title="Requests" />
          </>
        )
      }
    />
  );
}
