import { StackActions, useNavigation } from '@react-navigation/native';

import type { MemberImport } from '../../../api/schema';
import { Button, EmptyState, Notice, Screen } from '../../../components';
import { useIsOffline } from '../../../hooks';
import { formatCount, formatNumber } from '../../../utils/format';
import { ImportGuide } from './ImportGuide';
import { ImportPreview } from './ImportPreview';
import { useMemberImport } from './useMemberImport';

const TITLE = 'Import and export';

function describeImport({ created_count, updated_count }: MemberImport): string {
  const added = `${formatCount(created_count, 'person', 'people')} added`;
  if (updated_count === 0) return `${added}.`;
  return created_count === 0
    ? `${formatCount(updated_count, 'person', 'people')} changed.`
    : `${added} and ${formatNumber(updated_count)} changed.`;
}

function ImportCompletion({ result }: { result: MemberImport }) {
  const navigation = useNavigation();
  const hasInvites = result.created_count > 0;
  return (
    <Screen
      title={TITLE}
      footer={
        <Button
          label={hasInvites ? 'Share invite codes' : 'Open members'}
          onPress={() =>
            navigation.dispatch(StackActions.replace(hasInvites ? 'Invites' : 'Members'))
          }
        />
      }
    >
      <EmptyState
        icon="checkmark"
        tone="green"
        title="Import complete"
        message={describeImport(result)}
      />
      {hasInvites && (
        <Notice message="Each new person joins with a code of their own. To share a new code later, open the person in Members." />
      )}
    </Screen>
  );
}

/** Imports members from a spreadsheet after a preview, and exports them. */
export function MemberImportScreen() {
  const isOffline = useIsOffline();
  const { state, preview, apply } = useMemberImport();
  if (state?.result.is_applied) return <ImportCompletion result={state.result} />;
  const changeCount =
    state?.result.problem_count === 0 ? state.result.created_count + state.result.updated_count : 0;

  return (
    <Screen
      title={TITLE}
      isScrollable={!state}
      footer={
        <>
          {state && changeCount > 0 && (
            <Button
              label={`Import ${formatCount(changeCount, 'person', 'people')}`}
              isLoading={apply.isPending}
              isDisabled={isOffline || preview.isPending}
              onPress={() => apply.run(state.file)}
            />
          )}
          <Button
            label={state ? 'Choose another file' : 'Choose a file'}
            variant={changeCount > 0 ? 'text' : 'primary'}
            isLoading={preview.isPending}
            isDisabled={isOffline || apply.isPending}
            onPress={() => preview.run()}
          />
        </>
      }
    >
      {state ? <ImportPreview {...state} /> : <ImportGuide />}
    </Screen>
  );
}
