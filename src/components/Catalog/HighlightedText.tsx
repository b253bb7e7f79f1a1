import { findAll } from 'highlight-words-core';
import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { createStylesHook } from '../../hooks/appearance/useTheme';

/** Spans for use inside a `Text`. */
export function HighlightedText({
  text,
  words,
}: {
  text: string;
  words: readonly string[];
}): ReactElement {
  const styles = useStyles();
  return (
    <>
      {findAll({
        textToHighlight: text,
        searchWords: words,
        autoEscape: true,
      }).map(({ start, end, highlight }) => (
        <Text key={start} style={highlight && styles.highlight}>
          {text.slice(start, end)}
        </Text>
      ))}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  highlight: { color: colors.action, backgroundColor: colors.actionContainer },
}));
