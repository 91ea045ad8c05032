import type { ReactElement } from 'react';
import { Text as NativeText } from 'react-native';

import { createStyles, fonts } from '../theme';
import { Text, type TextProps } from './Text';

/** UTF-16 offsets into a string; `end` is exclusive. */
interface TextRange {
  start: number;
  end: number;
}

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  /** Highlights each word of the query wherever it occurs, ignoring case. */
  query?: string;
  /** Highlights these ranges, and overrides `query`. */
  ranges?: readonly TextRange[];
}

function findRanges(text: string, query: string): TextRange[] {
  const words = query.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return words.flatMap((word) =>
    Array.from(text.matchAll(new RegExp(word, 'gi')), (match) => ({
      start: match.index,
      end: match.index + match[0].length,
    })),
  );
}

function splitText(text: string, ranges: readonly TextRange[]): { text: string; isMatch: boolean }[] {
  const parts = [];
  let offset = 0;
  for (const { start, end } of [...ranges].sort((first, second) => first.start - second.start)) {
    if (end <= offset) continue;
    if (start > offset) parts.push({ text: text.slice(offset, start), isMatch: false });
    parts.push({ text: text.slice(Math.max(start, offset), end), isMatch: true });
    offset = end;
  }
  return [...parts, { text: text.slice(offset), isMatch: false }];
}

/** Text with its search matches highlighted. */
export function HighlightedText({
  text,
  query = '',
  ranges,
  ...textProps
}: HighlightedTextProps): ReactElement {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {splitText(text, ranges ?? findRanges(text, query)).map((part, index) =>
        part.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {part.text}
          </NativeText>
        ) : (
          part.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles(({ tints }) => ({
  match: { fontFamily: fonts.bold, color: tints.warning.text, backgroundColor: tints.warning.background },
}));
