import Search from 'lucide-react-native/icons/search';
import ClearIcon from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { HStack } from './Stack';
import { TextInput } from './TextInput';
import { createThemedStyles, useIsLargeText } from './theme';
import { radii, spacing } from './tokens';

const DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  /** Called when typing pauses. The field owns its text, so a keystroke does not re-render the screen. */
  onSearch: (text: string) => void;
}

export function SearchField({ label, onSearch }: SearchFieldProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const [text, setText] = useState('');
  const scheduleSearch = useDebouncedCallback(onSearch, DEBOUNCE_MS);

  function changeText(newText: string): void {
    setText(newText);
    scheduleSearch(newText.trim());
  }

  return (
    <HStack gap="sm" style={styles.field}>
      <Icon glyph={Search} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        value={text}
        onChangeText={changeText}
        maxLength={MAX_SEARCH_LENGTH}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
      />
      {text !== '' && (
        <IconButton icon={ClearIcon} label="Clear search" variant="muted" onPress={() => changeText('')} />
      )}
    </HStack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { borderRadius: radii.control, paddingLeft: spacing.md, backgroundColor: colors.surfaceMuted },
}));
