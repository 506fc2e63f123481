import { IconButton } from './IconButton';

interface SearchToggleProps {
  isOpen: boolean;
  onChange: (isOpen: boolean) => void;
}

/** A header button that opens and closes the search of a screen with no room for a fixed one. */
export function SearchToggle({ isOpen, onChange }: SearchToggleProps) {
  return (
    <IconButton
      icon={isOpen ? 'close' : 'search-outline'}
      label={isOpen ? 'Close search' : 'Search'}
      onPress={() => onChange(!isOpen)}
    />
  );
}
