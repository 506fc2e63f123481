import type { ComponentType } from 'react';

import { NotAvailable, Screen } from '../../components';
import { useMember } from '../../hooks';

/** Shows "Not available" in place of `AdminScreen` as soon as the member is not an admin. */
export function restrictToAdmins<Props extends object>(AdminScreen: ComponentType<Props>) {
  return function RestrictedScreen(props: Props) {
    if (useMember().role === 'admin') return <AdminScreen {...props} />;
    return (
      <Screen>
        <NotAvailable />
      </Screen>
    );
  };
}
