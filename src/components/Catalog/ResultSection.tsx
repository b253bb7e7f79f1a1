import { useState, type ReactElement } from 'react';
import { CardList } from '../Display/Card';
import { Icon } from '../Display/Icon';
import { ListRow } from '../Display/ListRow';
import { Section } from '../Display/Section';

const COLLAPSED_ROW_COUNT = 5;

interface ResultSectionProps {
  title: string;
  /** A new query collapses the section. */
  query: string;
  children: ReactElement[];
}

/** The first rows of one kind of search result, so that the next kind stays within reach. */
export function ResultSection({
  title,
  query,
  children: rows,
}: ResultSectionProps): ReactElement | null {
  const [expandedQuery, setExpandedQuery] = useState<string | null>(null);
  if (rows.length === 0) {
    return null;
  }
  const isCollapsed =
    expandedQuery !== query && rows.length > COLLAPSED_ROW_COUNT + 1;
  return (
    <Section title={title}>
      <CardList>
        {isCollapsed ? rows.slice(0, COLLAPSED_ROW_COUNT) : rows}
        {isCollapsed && (
          <ListRow
            title="Show more"
            titleColor="action"
            aria-label={`Show more: ${title}`}
            trailing={<Icon name="chevron-down" size={26} />}
            onPress={() => setExpandedQuery(query)}
          />
        )}
      </CardList>
    </Section>
  );
}
