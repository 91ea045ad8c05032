import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Section } from '../../components';
import { useActionItems } from '../../lib/api/actionItems';
import { ActionItemGroup } from './ActionItemGroup';

const ROW_COUNT_STEP = 10;

/** The unfinished items from a series' meetings, for following up on the agenda. */
export function SeriesActionsSection({ seriesId }: { seriesId: string }): ReactElement {
  const { t } = useTranslation();
  const list = useActionItems({ seriesId, status: 'unfinished' });
  const [maxCount, setMaxCount] = useState(ROW_COUNT_STEP);
  const itemCount = list.data?.length ?? 0;

  function showMore() {
    if (maxCount + ROW_COUNT_STEP > itemCount) list.loadMore();
    setMaxCount(maxCount + ROW_COUNT_STEP);
  }

  return (
    <Section title={t('actions.sections.series')}>
      <ActionItemGroup list={list} emptyText={t('actions.sections.seriesEmpty')} maxCount={maxCount} />
      {(itemCount > maxCount || list.hasMore) && (
        <Button
          variant="text"
          label={t('actions.sections.showMore')}
          onPress={showMore}
          isPending={list.isLoadingMore}
        />
      )}
    </Section>
  );
}
