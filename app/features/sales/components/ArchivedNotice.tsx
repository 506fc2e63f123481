import { Notice } from '../../../components';

/** Says why an archived customer, or one of its opportunities, offers no change. */
export function ArchivedNotice() {
  return (
    <Notice
      tone="amber"
      icon="archive-outline"
      message="This customer is archived, so its records can’t be changed."
    />
  );
}
