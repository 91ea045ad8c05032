import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components';
import { useActionItems } from '../../lib/api/actionItems';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ActionItemGroup } from './ActionItemGroup';

/** Every item from one meeting, whatever its status. */
export function MeetingActionsSection({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const list = useActionItems({ meetingId });

  return (
    <Section
      title={t('actions.sections.meeting')}
      action={{
        label: t('common.add'),
        'aria-label': t('actions.sections.addLabel'),
        icon: 'add',
        onPress: () => navigation.navigate('ActionEditor', { meetingId }),
      }}
    >
      <ActionItemGroup list={list} emptyText={t('actions.sections.meetingEmpty')} />
    </Section>
  );
}
