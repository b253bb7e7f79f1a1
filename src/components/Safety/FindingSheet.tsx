import type { ReactElement } from 'react';
import {
  isOpenFinding,
  isTimingConflict,
} from '../../domain/safety/findings/findingQueries';
import { describeFindingPortion } from '../../helpers/safety/findingContents.helper';
import { insertNonBreakingSpaces } from '../../helpers/text.helper';
import { useAppNavigation } from '../../hooks/app/useAppNavigation';
import { useLocale } from '../../hooks/app/useLocale';
import { useFindingText } from '../../hooks/safety/useFindingText';
import type { SafetyFinding } from '../../types/finding.type';
import { SupplementAvatar } from '../Artwork/SupplementAvatar';
import { Button } from '../Controls/Button';
import { AppText, Caption } from '../Display/AppText';
import { CardList } from '../Display/Card';
import { ListRow } from '../Display/ListRow';
import { Banner } from '../Feedback/Banner';
import { Column } from '../Layout/Flex';
import { Sheet } from '../Sheet/Sheet';
import { FindingActions } from './FindingActions';
import { FindingArtwork } from './FindingArtwork';

interface FindingSheetProps {
  finding: SafetyFinding;
  supplementId?: string;
  isPreview: boolean;
  onClose: () => void;
}

function FindingProducts({
  finding,
  supplementId,
  isPreview,
  onClose,
}: FindingSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const openSupplement = (supplementId: string): void => {
    onClose();
    navigation.navigate('SupplementDetail', { supplementId }, { pop: true });
  };
  return (
    <CardList>
      {finding.portions.map((portion, index) => {
        const { supplement, revision } = portion;
        const canOpen =
          !isPreview &&
          supplement.archivedAt === null &&
          supplement.id !== supplementId;
        return (
          <ListRow
            key={index}
            leading={
              <SupplementAvatar form={revision.form} tint={supplement.tint} />
            }
            title={supplement.name}
            subtitle={insertNonBreakingSpaces(
              describeFindingPortion(finding, portion, locale),
            )}
            onPress={canOpen ? () => openSupplement(supplement.id) : undefined}
          />
        );
      })}
    </CardList>
  );
}

export function FindingSheet(props: FindingSheetProps): ReactElement {
  const { finding, isPreview, onClose } = props;
  const { title, details, sideNotes = [], sources } = useFindingText(finding);
  const needsPharmacist =
    finding.kind === 'medicine' &&
    isOpenFinding(finding) &&
    !isTimingConflict(finding);
  return (
    <Sheet accessibilityLabel={title} onClose={onClose}>
      <FindingArtwork finding={finding} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      <Column gap="xs">
        {details.map(text => (
          <AppText key={text} color="textSecondary" align="center">
            {insertNonBreakingSpaces(text)}
          </AppText>
        ))}
        {needsPharmacist && (
          <AppText color="textSecondary" align="center">
            Ask your pharmacist or doctor before you change either one.
          </AppText>
        )}
      </Column>
      <FindingProducts {...props} />
      {!isPreview && <FindingActions finding={finding} onDone={onClose} />}
      {sideNotes.length > 0 && (
        <Banner
          tone="info"
          title="Also good to know"
          message={sideNotes.join('\n\n')}
        />
      )}
      <Caption align="center">Source: {sources.join('; ')}</Caption>
      <Button variant="text" label="Close" onPress={onClose} />
    </Sheet>
  );
}
