import type { ReactElement } from 'react';
import { listWaitingSuccessors } from '../../domain/schedule/successors';
import { formatList } from '../../helpers/text.helper';
import { useAppSelector } from '../../hooks/app/useAppStore';
import { selectAllSupplements } from '../../store/selectors/baseSelectors';
import type { LocalDate } from '../../types/primitive.type';
import { Banner } from '../Feedback/Banner';

interface SuccessorNoticeProps {
  supplementId: string;
  hasEnd: boolean;
  today: LocalDate;
}

/** Names the supplements whose start depends on the end that is being edited. */
export function SuccessorNotice({
  supplementId,
  hasEnd,
  today,
}: SuccessorNoticeProps): ReactElement | null {
  const successors = listWaitingSuccessors(
    useAppSelector(selectAllSupplements),
    supplementId,
    today,
  );
  if (successors.length === 0) {
    return null;
  }
  const names = formatList(successors.map(({ name }) => name));
  return hasEnd ? (
    <Banner
      tone="info"
      icon="link-variant"
      message={`Changing the end also moves the start of ${names}.`}
    />
  ) : (
    <Banner
      tone="warning"
      icon="link-variant-off"
      message={`Without an end here, ${names} will still start as last planned, so they will overlap.`}
    />
  );
}
