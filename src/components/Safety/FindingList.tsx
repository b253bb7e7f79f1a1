import { useState, type ReactElement } from 'react';
import type { SafetyFinding } from '../../types/finding.type';
import { LinkButton } from '../Controls/LinkButton';
import { CardList } from '../Display/Card';
import { FindingRow } from './FindingRow';
import { FindingSheet } from './FindingSheet';

interface FindingListProps {
  findings: readonly SafetyFinding[];
  /** The supplement whose own screen shows the list. Rows do not name it, and sheets do not link to it. */
  supplementId?: string;
  /** True for the findings of an unsaved change, which can be read but not answered. */
  isPreview?: boolean;
  /** A longer list shows this many rows until it is expanded. */
  collapsedCount?: number;
}

/** A card of findings, each of which opens its sheet. Renders nothing when there are none. */
export function FindingList({
  findings,
  supplementId,
  isPreview = false,
  collapsedCount = Infinity,
}: FindingListProps): ReactElement | null {
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  if (findings.length === 0) {
    return null;
  }
  const selectedFinding = findings.find(({ id }) => id === selectedId);
  const isCollapsed = !isExpanded && findings.length > collapsedCount + 1;
  return (
    <>
      <CardList>
        {findings
          .slice(0, isCollapsed ? collapsedCount : undefined)
          .map(finding => (
            <FindingRow
              key={finding.id}
              finding={finding}
              supplementId={supplementId}
              onPress={() => setSelectedId(finding.id)}
            />
          ))}
        {isCollapsed && (
          <LinkButton
            label={`Show ${findings.length - collapsedCount} more`}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </CardList>
      {selectedFinding && (
        <FindingSheet
          finding={selectedFinding}
          supplementId={supplementId}
          isPreview={isPreview}
          onClose={() => setSelectedId(null)}
        />
      )}
    </>
  );
}
