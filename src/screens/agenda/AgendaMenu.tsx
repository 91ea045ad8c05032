import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, ConfirmDialog, HeaderButton, type SheetAction } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { isPlanned, useMeetingActions } from '../../lib/api/meetings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { useMeetingSeries } from '../meetings/useMeetingSeries';
import { AgendaPrintSheet } from './AgendaPrintSheet';

/** The header's title and menu, and the sheets that the menu opens. */
export function AgendaMenu({ agenda, onEnd }: { agenda: Agenda; onEnd: () => void }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLeader } = useCurrentMember();
  const { cancelMeeting } = useMeetingActions();
  const [overlay, setOverlay] = useState<'menu' | 'print' | 'cancel' | null>(null);
  const { meeting } = agenda;
  const { id, seriesId, title, status } = meeting;
  const isSacrament = useMeetingSeries(meeting)?.type === 'sacrament';
  const closeOverlay = () => setOverlay(null);

  function listActions(): SheetAction[] {
    const actions: (SheetAction | false)[] = [
      isLeader &&
        status !== 'approved' &&
        status !== 'cancelled' && {
          label: t('agenda.menu.edit'),
          icon: 'create-outline',
          onPress: () => navigation.navigate('MeetingEditor', { meetingId: id }),
        },
      isLeader && {
        label: t('agenda.menu.schedule'),
        icon: 'repeat-outline',
        onPress: () => navigation.navigate('SeriesSchedule', { seriesId }),
      },
      // A sacrament meeting's programme has its own documents.
      !isSacrament && {
        label: t('agenda.menu.print'),
        icon: 'print-outline',
        onPress: () => setOverlay('print'),
      },
      isLeader &&
        isPlanned(meeting) && {
          label: t('agenda.menu.cancel'),
          icon: 'close-circle-outline',
          isDestructive: true,
          onPress: () => setOverlay('cancel'),
        },
      isLeader &&
        status === 'live' && { label: t('agenda.end'), icon: 'stop-circle-outline', onPress: onEnd },
    ];
    return actions.filter((action) => action !== false);
  }

  const hasActions = listActions().length > 0;

  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: () =>
        hasActions && (
          <HeaderButton
            icon="ellipsis-horizontal"
            label={t('common.more')}
            onPress={() => setOverlay('menu')}
          />
        ),
    });
    return () => navigation.setOptions({ title: t('agenda.title'), headerRight: undefined });
  }, [navigation, title, hasActions, t]);

  switch (overlay) {
    case 'menu':
      return <ActionSheet title={title} actions={listActions()} onClose={closeOverlay} />;
    case 'print':
      return <AgendaPrintSheet agenda={agenda} onClose={closeOverlay} />;
    case 'cancel':
      return (
        <ConfirmDialog
          title={t('agenda.cancelDialog.title')}
          message={t(isSacrament ? 'agenda.cancelDialog.sacramentMessage' : 'agenda.cancelDialog.message')}
          confirmLabel={t('agenda.menu.cancel')}
          cancelLabel={t('agenda.cancelDialog.keep')}
          isDestructive
          onConfirm={() => {
            cancelMeeting(meeting);
            closeOverlay();
          }}
          onCancel={closeOverlay}
        />
      );
    case null:
      return null;
  }
}
