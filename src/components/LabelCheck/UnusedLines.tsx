import { useState, type ReactElement } from 'react';
import { formatCount } from '../../helpers/text.helper';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { IconTile } from '../Display/IconTile';
import { ListRow } from '../Display/ListRow';
import { TitledSheet } from '../Sheet/TitledSheet';

/** The text that gave neither a row nor a question. */
export function UnusedLines({
  lines,
}: {
  lines: readonly string[];
}): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (lines.length === 0) {
    return null;
  }
  const title = `${formatCount(lines.length, 'line')} not used`;
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <CardList>
        <ListRow
          leading={<IconTile icon="text-box-remove-outline" tone="neutral" />}
          title={title}
          subtitle="Such as directions and warnings"
          onPress={() => setIsOpen(true)}
        />
      </CardList>
      {isOpen && (
        <TitledSheet
          title={title}
          onClose={closeSheet}
          footer={<Button label="Done" onPress={closeSheet} />}
        >
          <Caption>
            These aren’t counted. If a nutrient is among them, use Add nutrient.
          </Caption>
          <AppText selectable>{lines.join('\n')}</AppText>
        </TitledSheet>
      )}
    </>
  );
}
