import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, View } from 'react-native';

import type { Member } from '../../api/schema';
import { Icon, Screen, Text } from '../../components';
import { formatCount, formatNumber } from '../../utils/format';
import { PersonRow } from './components/PersonRow';
import { ReportList } from './components/ReportList';

/** Deeper levels get a narrow indent, so that names keep their room. */
const MAX_WIDE_INDENT_DEPTH = 2;

function TreeNode({ member, depth }: { member: Member; depth: number }) {
  const [isExpanded, setIsExpanded] = useState(depth === 0 && member.report_count > 0);
  return (
    <View>
      <PersonRow
        member={member}
        actions={
          member.report_count > 0 && (
            <Pressable
              role="button"
              aria-label={`${formatCount(member.report_count, 'report')} of ${member.name}`}
              aria-expanded={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
              className="min-h-11 min-w-11 flex-row items-center gap-1 px-2 active:opacity-60"
            >
              <Text variant="label" color="blue" isTabular>
                {formatNumber(member.report_count)}
              </Text>
              <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="blue" />
            </Pressable>
          )
        }
      />
      {isExpanded && (
        <View
          className={`border-l-2 border-border ${depth < MAX_WIDE_INDENT_DEPTH ? 'ml-[19px] pl-3' : 'pl-1.5'}`}
        >
          <ReportList
            managerId={member.id}
            renderMember={(report) => (
              <TreeNode key={report.id} member={report} depth={depth + 1} />
            )}
          />
        </View>
      )}
    </View>
  );
}

/** Who reports to whom. A level is requested when it is expanded. */
export function ReportingTreeScreen() {
  const queryClient = useQueryClient();
  return (
    <Screen
      title="Reporting tree"
      onRefresh={() => queryClient.invalidateQueries({ queryKey: ['members'] })}
    >
      <View className="rounded-card bg-surface px-4 py-1">
        <ReportList
          managerId={null}
          renderMember={(member) => <TreeNode key={member.id} member={member} depth={0} />}
        />
      </View>
    </Screen>
  );
}
