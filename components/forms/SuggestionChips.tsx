import type { ReactNode } from 'react';
import { SPACING } from '@/theme/tokens';
import { createSearchMatcher, foldText } from '@/utils/text';
import { Chip } from '../ui/Chip';
import { ScrollingChipRow } from '../ui/ChipRow';

const MAX_SUGGESTION_COUNT = 8;

interface SuggestionChipsProps {
  suggestions: readonly string[];
  typedText: string;
  onSelect: (suggestion: string) => void;
}

/** Earlier values that match `typedText`, for use inside a card. */
export function SuggestionChips({
  suggestions,
  typedText,
  onSelect,
}: SuggestionChipsProps): ReactNode {
  const isMatch = createSearchMatcher(typedText);
  const matches = suggestions
    .filter(
      suggestion => suggestion !== typedText && isMatch(foldText(suggestion))
    )
    .slice(0, MAX_SUGGESTION_COUNT);

  if (matches.length === 0) return null;
  return (
    <ScrollingChipRow parentPadding={SPACING.cardPadding}>
      {matches.map(suggestion => (
        <Chip
          key={suggestion}
          label={suggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </ScrollingChipRow>
  );
}
