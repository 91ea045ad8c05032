import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CheckRow, RowGroup, Section, Sheet, Text } from '../../components';
import { type Agenda, useAgendaItemActions, useLiveActions } from '../../lib/api/agenda';
import { useLocalRecordings } from '../../lib/recording/hooks';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMeetingSeries } from '../meetings/useMeetingSeries';

export function EndMeetingSheet({ agenda, onClose }: { agenda: Agenda; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { updateItem } = useAgendaItemActions();
  const { endMeeting } = useLiveActions(agenda);
  const [finishedIds, setFinishedIds] = useState<string[]>([]);
  const { meeting, items } = agenda;
  const hasUnsentAudio = useLocalRecordings().some(({ meetingId }) => meetingId === meeting.id);
  const isSacrament = useMeetingSeries(meeting)?.type === 'sacrament';
  const carriedItems = items.filter(
    ({ done, origin }) => !isSacrament && !done && origin !== 'opening' && origin !== 'closing',
  );

  function confirmEnd() {
    for (const item of carriedItems) if (finishedIds.includes(item.id)) updateItem(item, { done: true });
    endMeeting();
    onClose();
    navigation.replace(hasUnsentAudio ? 'Processing' : 'Meeting', { meetingId: meeting.id });
  }

  return (
    <Sheet
      title={t('agenda.endSheet.title')}
      onClose={onClose}
      footer={<Button label={t('agenda.end')} onPress={confirmEnd} />}
    >
      <Text>{t('agenda.endSheet.message')}</Text>
      {carriedItems.length > 0 && (
        <Section title={t('agenda.endSheet.unfinished')} footnote={t('agenda.endSheet.carryOver')}>
          <RowGroup>
            {carriedItems.map(({ id, title }) => (
              <CheckRow
                key={id}
                title={title}
                isChecked={finishedIds.includes(id)}
                onChange={(isChecked) =>
                  setFinishedIds(
                    isChecked ? [...finishedIds, id] : finishedIds.filter((other) => other !== id),
                  )
                }
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
