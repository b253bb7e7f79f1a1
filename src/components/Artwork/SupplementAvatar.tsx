import { memo, type ReactElement } from 'react';
import { applyOpacity, TINT_COLORS } from '../../constants/colors';
import { useIsCompactLayout } from '../../hooks/appearance/useFontScale';
import { Column } from '../Layout/Flex';
import { DoseFormArtwork, type DoseFormArtworkProps } from './DoseFormArtwork';

export const SupplementAvatar = memo(function SupplementAvatar({
  form,
  tint,
  size = 44,
}: DoseFormArtworkProps): ReactElement | null {
  if (useIsCompactLayout()) {
    return null;
  }
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.27,
    backgroundColor: applyOpacity(TINT_COLORS[tint].strong, 0.14),
  };
  return (
    <Column align="center" justify="center" style={tileStyle}>
      <DoseFormArtwork form={form} tint={tint} size={size * 0.76} />
    </Column>
  );
});
