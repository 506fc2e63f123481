import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { matchesSearch } from '../../utils/text';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { PagedList, type ListQuery } from '../PagedList';
import { Sheet } from '../Sheet';

export interface SelectOption<Value> {
  value: Value;
  label: string;
  description?: string;
  /** More text that the search matches. */
  keywords?: string;
  leading?: ReactNode;
}

export interface OptionSource<Value> {
  options: SelectOption<Value>[];
  /** The query behind `options`, for its loading state, failure state and paging. */
  query?: ListQuery<unknown>;
  /** Searches on the server. Without it, `options` is filtered on the phone. */
  onSearch?: (search: string) => void;
}

interface OptionListProps<Value> extends OptionSource<Value> {
  value?: Value;
  onSelect: (option: SelectOption<Value>) => void;
}

interface SelectSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  isOpen: boolean;
  onClose: () => void;
}

const MAX_OPTIONS_WITHOUT_SEARCH = 8;

function OptionRow<Value>({
  option,
  value,
  onSelect,
}: OptionListProps<Value> & { option: SelectOption<Value> }) {
  return (
    <ListRow
      title={option.label}
      subtitle={option.description}
      leading={option.leading}
      trailing={
        option.value === value ? (
          <View accessible role="img" aria-label="Selected">
            <Icon name="checkmark-circle" size={22} color="blue" />
          </View>
        ) : (
          <View />
        )
      }
      onPress={() => onSelect(option)}
    />
  );
}

function SearchableOptions<Value>(props: OptionListProps<Value>) {
  const { options, value, query, onSearch } = props;
  const [search, setSearch] = useState('');
  const sheetScrollable = useBottomSheetScrollableCreator();
  const matches = options.filter(({ label, description, keywords }) =>
    matchesSearch([label, description, keywords].join(' '), search),
  );
  // The selected option comes first, so that it is in view when the sheet opens.
  matches.sort((first, second) => Number(second.value === value) - Number(first.value === value));

  return (
    <PagedList
      query={
        query
          ? { ...query, data: query.data && matches }
          : { data: matches, error: null, refetch: () => Promise.resolve() }
      }
      search={{ placeholder: 'Search', onSearch: onSearch ?? setSearch }}
      sheetScrollable={sheetScrollable}
      getKey={(option) => String(option.value)}
      renderItem={(option) => <OptionRow {...props} option={option} />}
      empty={{
        icon: 'file-tray-outline',
        title: 'Nothing to choose',
        message: 'Options show here once they are added.',
      }}
    />
  );
}

/** A sheet of options. A long or server-searched list gets a search box. */
export function SelectSheet<Value>({
  title,
  isOpen,
  onClose,
  onSelect,
  ...source
}: SelectSheetProps<Value>) {
  const { options, query, onSearch } = source;
  const isLoaded = options.length > 0 && (!query || query.data !== undefined);
  const isShort = isLoaded && !onSearch && options.length <= MAX_OPTIONS_WITHOUT_SEARCH;

  function handleClose() {
    onSearch?.('');
    onClose();
  }

  function handleSelect(option: SelectOption<Value>) {
    handleClose();
    onSelect(option);
  }

  return (
    <Sheet title={title} isOpen={isOpen} onClose={handleClose} isTall={!isShort}>
      {isShort ? (
        <View>
          {options.map((option) => (
            <OptionRow
              key={String(option.value)}
              {...source}
              option={option}
              onSelect={handleSelect}
            />
          ))}
        </View>
      ) : (
        <SearchableOptions {...source} onSelect={handleSelect} />
      )}
    </Sheet>
  );
}
