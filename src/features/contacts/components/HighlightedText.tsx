import { useTheme } from '@/shared/theme';
import { TextSpan } from '@/shared/ui';

import { type SearchQuery, splitByMatches } from '../search/searchQuery';

export function HighlightedText({ text, query = [] }: { text: string; query?: SearchQuery }) {
  const backgroundColor = useTheme().tints.amber.fill;
  return splitByMatches(text, query).map((segment, index) =>
    segment.isMatch ? (
      <TextSpan key={index} color="amber" style={{ backgroundColor }}>
        {segment.text}
      </TextSpan>
    ) : (
      segment.text
    ),
  );
}
