import { useState } from 'react';
import { View } from 'react-native';

import type { AuditCategory, AuditEntry } from '../../api/schema';
import {
  ChipRow,
  IconCircle,
  JoinedText,
  PagedList,
  Screen,
  Text,
  type IconName,
} from '../../components';
import { useFormat } from '../../hooks';
import type { Tone } from '../../theme';
import { formatDate } from '../../utils/dates';
import { joinParts } from '../../utils/text';
import { useAuditEntries } from './queries';

const CATEGORIES: { value: AuditCategory; label: string; icon: IconName; tone: Tone }[] = [
  { value: 'access', label: 'Access', icon: 'key-outline', tone: 'blue' },
  { value: 'rules', label: 'Rules', icon: 'options-outline', tone: 'amber' },
  { value: 'flows', label: 'Flows', icon: 'git-network-outline', tone: 'orange' },
  { value: 'balances', label: 'Balances', icon: 'sunny-outline', tone: 'violet' },
  { value: 'locks', label: 'Locks', icon: 'lock-closed-outline', tone: 'grey' },
  { value: 'payments', label: 'Payments', icon: 'wallet-outline', tone: 'green' },
  { value: 'exports', label: 'Exports', icon: 'download-outline', tone: 'blue' },
];

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' } as const,
  ...CATEGORIES.map(({ value, label }) => ({ value, label })),
];

function AuditRow({ entry }: { entry: AuditEntry }) {
  const { toDate, formatTime } = useFormat();
  const category = CATEGORIES.find(({ value }) => value === entry.category);
  return (
    <View className="flex-row gap-3 py-3">
      <IconCircle icon={category?.icon ?? 'reader-outline'} tone={category?.tone} />
      <View className="flex-1 gap-0.5">
        <Text weight="medium" selectable>
          {entry.summary}
        </Text>
        <JoinedText variant="secondary">
          {joinParts(
            entry.actor_name,
            `${formatDate(toDate(entry.at), 'full')}, ${formatTime(entry.at)}`,
          )}
        </JoinedText>
      </View>
    </View>
  );
}

/** Who changed what, newest first. */
export function AuditLogScreen() {
  const [filter, setFilter] = useState<AuditCategory | 'all'>('all');
  const entries = useAuditEntries(filter === 'all' ? undefined : filter);
  return (
    <Screen title="Audit log" isScrollable={false}>
      <View className="px-4 pb-3">
        <ChipRow options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      </View>
      <PagedList
        query={entries}
        getKey={({ id }) => id}
        renderItem={(entry) => <AuditRow entry={entry} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: 'Nothing recorded',
          message: 'Changes to access, rules, balances and payments show here.',
        }}
      />
    </Screen>
  );
}
