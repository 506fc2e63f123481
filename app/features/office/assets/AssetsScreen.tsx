import { useState } from 'react';

import { Button, ChipRow, ListRow, PagedList, Screen } from '../../../components';
import { useMember } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/types';
import { hasPermission } from '../../../utils/permissions';
import { joinParts } from '../../../utils/text';
import { useAssets } from '../queries';
import { AssetBadge } from './AssetBadge';

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'issued', label: 'Issued' },
  { value: 'available', label: 'Available' },
  { value: 'mine', label: 'Mine' },
] as const;

type Filter = (typeof FILTERS)[number]['value'];

const EMPTY_TEXTS: Record<Filter, { title: string; message: string }> = {
  all: { title: 'No assets yet', message: 'Add laptops, keys and tools to see who holds each.' },
  issued: { title: 'Nothing is issued', message: 'Open an asset to issue it to someone.' },
  available: { title: 'Nothing is available', message: 'Returned assets show here.' },
  mine: {
    title: 'Nothing is issued to you',
    message: 'Laptops, keys and tools that you hold show here.',
  },
};

/** The register for hr and admins. Other members see what they hold. */
export function AssetsScreen({ navigation }: ScreenProps<'Assets'>) {
  const member = useMember();
  const isHr = hasPermission(member, 'hr');
  const [filter, setFilter] = useState<Filter>(isHr ? 'all' : 'mine');
  const [search, setSearch] = useState('');
  const parametersByFilter = {
    all: {},
    issued: { is_issued: true },
    available: { is_issued: false },
    mine: { holder_id: member.id },
  };
  const assets = useAssets({ ...parametersByFilter[filter], q: search || undefined });

  return (
    <Screen
      title={isHr ? 'Assets' : 'My assets'}
      isScrollable={false}
      footer={
        isHr && (
          <Button
            label="Add an asset"
            icon="add"
            onPress={() => navigation.navigate('AssetForm')}
          />
        )
      }
    >
      <PagedList
        query={assets}
        search={{ placeholder: 'Search assets', onSearch: setSearch }}
        header={isHr && <ChipRow options={FILTERS} value={filter} onChange={setFilter} />}
        getKey={({ id }) => id}
        renderItem={(asset) => (
          <ListRow
            icon="cube-outline"
            tone={asset.holder ? 'blue' : 'green'}
            title={asset.name}
            subtitle={joinParts(asset.tag, isHr && asset.holder?.name)}
            maxSubtitleLines={2}
            trailing={isHr ? <AssetBadge asset={asset} /> : undefined}
            onPress={() => navigation.navigate('Asset', { id: asset.id })}
          />
        )}
        empty={{ icon: 'cube-outline', ...EMPTY_TEXTS[filter] }}
      />
    </Screen>
  );
}
