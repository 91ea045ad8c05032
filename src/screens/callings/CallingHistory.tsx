import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '../../components';
import { type Calling, getLatestDate, isCurrent, isInProgress } from '../../lib/callings/steps';
import { CallingRow } from './CallingRow';

interface CallingHistoryProps {
  callings: readonly Calling[];
  historyOf: 'person' | 'position';
}

/** One person's or one position's callings, newest first. */
export function CallingHistory({ callings, historyOf }: CallingHistoryProps): ReactElement[] {
  const { t } = useTranslation();
  const sorted = [...callings].sort((first, second) =>
    getLatestDate(second).localeCompare(getLatestDate(first)),
  );
  const sections = [
    { title: t('callings.position.current'), rows: sorted.filter(isCurrent) },
    { title: t('callings.list.tabs.progress'), rows: sorted.filter(isInProgress) },
    {
      title: t('callings.position.past'),
      rows: sorted.filter((calling) => !isCurrent(calling) && !isInProgress(calling)),
    },
  ];

  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <Section key={title} title={title}>
        <RowGroup>
          {rows.map((calling) => (
            <CallingRow key={calling.id} calling={calling} historyOf={historyOf} />
          ))}
        </RowGroup>
      </Section>
    ));
}
