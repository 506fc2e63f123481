import type { ComponentType } from 'react';

import type { Member } from '../../api/schema';
import { NotAvailable, Screen } from '../../components';
import { useMember } from '../../hooks';

/** Shows "Not available" in place of `Content` as soon as `isAllowed` is false for the member. */
export function restrictScreen<Props extends object>(
  isAllowed: (member: Member) => boolean,
  Content: ComponentType<Props>,
) {
  return function RestrictedScreen(props: Props) {
    if (isAllowed(useMember())) return <Content {...props} />;
    return (
      <Screen>
        <NotAvailable />
      </Screen>
    );
  };
}
