import { useState } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { IconButton } from './IconButton';
import { Input } from './Input';

export interface SearchBarProps {
  placeholder: string;
  /** Receives the trimmed text once typing pauses. */
  onSearch: (search: string) => void;
  autoFocus?: boolean;
}

const DEBOUNCE_MS = 250;

/** A search box. It holds its own text, so a keystroke renders no rows. */
export function SearchBar({ placeholder, onSearch, autoFocus }: SearchBarProps) {
  const [text, setText] = useState('');
  const emitSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function handleChange(nextText: string) {
    setText(nextText);
    emitSearch(nextText.trim());
  }

  return (
    <Input
      icon="search-outline"
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={handleChange}
      autoFocus={autoFocus}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            variant="plain"
            color="muted"
            onPress={() => handleChange('')}
          />
        )
      }
    />
  );
}
