import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components';
import { MY_UNFINISHED_ITEMS, useActionItems } from '../../lib/api/actionItems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionItemGroup } from './ActionItemGroup';

const MAX_ROW_COUNT = 5;

/** The member's unfinished items for Home, overdue first. */
export function MyActionsSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useActionItems(MY_UNFINISHED_ITEMS);
  const itemCount = list.data?.length ?? 0;
  const hiddenCount = list.hasMore ? 0 : itemCount - MAX_ROW_COUNT;
  const seeAllAction = {
    label: t('actions.sections.seeAll'),
    'aria-label': t('actions.sections.seeAllLabel'),
    onPress: () => navigation.navigate('ActionList'),
  };

  return (
    <Section
      title={t('actions.sections.mine')}
      action={itemCount > 0 ? seeAllAction : undefined}
      footnote={hiddenCount > 0 ? t('actions.sections.hiddenCount', { count: hiddenCount }) : undefined}
    >
      <ActionItemGroup
        list={list}
        emptyText={t('actions.sections.mineEmpty')}
        showsAssignee={false}
        maxCount={MAX_ROW_COUNT}
      />
    </Section>
  );
}
