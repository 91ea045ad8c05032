import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, ListRow, RowGroup, useRowButtonSize, useSnackbar } from '../../components';
import type { Agenda } from '../../lib/api/agenda';
import { type DraftEntry, useDraftEntries, useDraftEntryMutations } from '../../lib/api/draftEntries';
import { useCurrentMember } from '../../lib/api/me';
import type { Meeting } from '../../lib/api/meetings';
import { useGetMemberName } from '../../lib/api/members';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';
import { getCurrentItem } from './timing';

const MARK_STYLES = {
  decision: { icon: 'checkmark-done-outline', tint: 'success' },
  actionItem: { icon: 'person-add-outline', tint: 'person' },
} as const;

type MarkKind = keyof typeof MARK_STYLES;
/** A draft entry made by a tap on Decision or Assignment. */
export type Mark = DraftEntry & { kind: MarkKind };

export function useMarks({ id, revision }: Meeting): Mark[] {
  const entries = useDraftEntries(id, { refetchKey: revision }).data ?? [];
  return entries.filter((entry): entry is Mark => entry.markedAt !== null && entry.kind in MARK_STYLES);
}

export function MarkButtons({ agenda }: { agenda: Agenda }): ReactElement {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const { haptics } = useServices();
  const size = useRowButtonSize();
  const { showUndo } = useSnackbar();
  const { createEntry, deleteEntry } = useDraftEntryMutations();

  function createMark(kind: MarkKind) {
    const markedAt = new Date(api.getServerTime()).toISOString();
    const markId = createEntry({
      meetingId: agenda.meeting.id,
      kind,
      text: '',
      agendaItemId: getCurrentItem(agenda)?.id,
      markedAt,
    });
    haptics.confirm();
    showUndo(t(`agenda.marks.${kind}Saved`), () => deleteEntry(markId));
  }

  return (
    <ButtonRow>
      {(['decision', 'actionItem'] as const).map((kind) => (
        <Button
          size={size}
          key={kind}
          label={t(`agenda.marks.${kind}`)}
          icon={MARK_STYLES[kind].icon}
          variant="secondary"
          onPress={() => createMark(kind)}
        />
      ))}
    </ButtonRow>
  );
}

interface MarkListProps {
  agenda: Agenda;
  marks: readonly Mark[];
  onOpenMark: (mark: Mark) => void;
}

export function MarkList({ agenda, marks, onOpenMark }: MarkListProps): ReactElement | null {
  const { t } = useTranslation();
  const { member, isLeader } = useCurrentMember();
  const getMemberName = useGetMemberName();
  if (marks.length === 0) return null;

  return (
    <RowGroup>
      {marks.map((mark) => {
        const canEdit = isLeader || mark.createdBy === member.id;
        const itemTitle = agenda.items.find(({ id }) => id === mark.agendaItemId)?.title;
        return (
          <ListRow
            key={mark.id}
            {...MARK_STYLES[mark.kind]}
            overline={[t(`agenda.marks.${mark.kind}`), itemTitle].filter(Boolean).join(' · ')}
            title={mark.text || t(canEdit ? 'agenda.marks.addDetails' : 'agenda.marks.noDetails')}
            subtitle={getMemberName(mark.assigneeId)}
            onPress={canEdit ? () => onOpenMark(mark) : undefined}
          />
        );
      })}
    </RowGroup>
  );
}
