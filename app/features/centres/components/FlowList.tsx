import { useNavigation } from '@react-navigation/native';

import { ListRow, PagedList } from '../../../components';
import { useNameSearch } from '../../../hooks';
import { formatCount } from '../../../utils/format';
import { joinParts } from '../../../utils/text';
import { useApprovalFlows } from '../queries';
import { describeSteps } from '../stepDrafts';

/** The organisation's approval flows. Each opens its editor. */
export function FlowList() {
  const navigation = useNavigation();
  return (
    <PagedList
      {...useNameSearch(useApprovalFlows(), 'Search flows')}
      getKey={(flow) => flow.id}
      renderItem={(flow) => (
        <ListRow
          title={flow.name}
          subtitle={joinParts(
            describeSteps(flow.steps),
            flow.form_names.length > 0 ? formatCount(flow.form_names.length, 'form') : 'Not in use',
          )}
          icon="git-branch-outline"
          tone="violet"
          onPress={() => navigation.navigate('FlowEditor', { flowId: flow.id })}
        />
      )}
      empty={{
        icon: 'git-branch-outline',
        tone: 'violet',
        title: 'No flows yet',
        message: 'A flow says who approves a request, and in what order.',
      }}
    />
  );
}
