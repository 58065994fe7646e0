import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { joinSegments, markMatches } from '@/domain/herd/highlight';
import type { HerdQuery } from '@/domain/herd/query';
import { createThemedStyles } from '@/theme/ThemeContext';
import { RADIUS } from '@/theme/metrics';
import { getLineHeight } from '@/theme/typography';

import { MetaText, Text } from './Text';

const MAX_SHORT_TAG_LENGTH = 10;
const LARGE_SUFFIX_LENGTH = 5;
// A phone takes a line's height from its first span, which would clip the large suffix.
const PREFIX_STYLE = { lineHeight: getLineHeight('title') };

function MarkedCharacters({
  characters,
  marks,
}: {
  characters: string[];
  marks: boolean[];
}): ReactNode {
  const styles = useStyles();
  return joinSegments(characters, marks).map(({ text, isHighlighted }, index) =>
    isHighlighted ? (
      <NativeText key={index} style={styles.highlight}>
        {text}
      </NativeText>
    ) : (
      text
    ),
  );
}

interface Props {
  text: string;
  query?: HerdQuery;
}

/** Goes inside a Text. */
export function HighlightedText({ text, query }: Props): ReactNode {
  const characters = Array.from(text);
  return (
    <MarkedCharacters characters={characters} marks={query ? markMatches(characters, query) : []} />
  );
}

/** An ear tag, never cut off: a long one shows its last characters large and the rest small. */
export function TagText({ text, query }: Props): ReactNode {
  const characters = Array.from(text.replace(/^(\d{3})(\d{3})(\d{4})(\d{5})$/, '$1 $2 $3 $4'));
  const marks = query ? markMatches(characters, query) : [];
  const prefixLength =
    characters.length > MAX_SHORT_TAG_LENGTH ? characters.length - LARGE_SUFFIX_LENGTH : 0;
  return (
    <Text variant="title">
      {prefixLength > 0 && (
        <MetaText style={PREFIX_STYLE}>
          <MarkedCharacters characters={characters.slice(0, prefixLength)} marks={marks} />
        </MetaText>
      )}
      <MarkedCharacters
        characters={characters.slice(prefixLength)}
        marks={marks.slice(prefixLength)}
      />
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  highlight: {
    color: colors.onHighlight,
    backgroundColor: colors.highlight,
    borderRadius: RADIUS.mark,
  },
}));
