import { Notice } from '../../../components';

/** Says what still works after the subscription has expired. */
export function ReadOnlyNotice() {
  return (
    <Notice
      tone="amber"
      icon="lock-closed-outline"
      message="Your organisation’s subscription has ended, so Daymark is read-only. Clocking and exports still work."
    />
  );
}
