import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, RowGroup, Section, useSnackbar } from '../../components';
import { type AgendaItem, useAgenda, useAgendaItemActions } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { type PartChanges, useProgrammeActions } from '../../lib/api/programmes';
import {
  getAssigneeId,
  getPartRule,
  isPartOpen,
  listActiveParts,
  listAddableKinds,
  type Part,
  type Programme,
} from '../../lib/sacrament/programme';
import { useServices } from '../../lib/services/ServicesContext';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AgendaItemSheet } from '../agenda/AgendaItemSheet';
import { getPartIcon, getPartLabel } from './labels';
import { PartPicker } from './PartPicker';
import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';
import { useWardBusiness } from './useWardBusiness';

type OpenSheet =
  { type: 'add' } | { type: 'item'; item?: AgendaItem } | { type: 'edit' | 'pick'; part: Part };

/** The agenda may not be cached when the programme is. */
function toAgendaItem(part: Part, meetingId: string): AgendaItem {
  const unstarted = { done: false, startedAt: null, endedAt: null, elapsedSec: 0 };
  return {
    ...part,
    ...unstarted,
    meetingId,
    presenterId: getAssigneeId(part),
    position: 0,
    origin: 'added',
  };
}

/** The order of service. Leaders fill in, add, remove and reorder its parts. */
export function PartList({ programme }: { programme: Programme }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const navigation = useAppNavigation();
  const agenda = useAgenda(programme.meetingId).data;
  const { isLeader, member, organization } = useCurrentMember();
  const { addPart, updatePart } = useProgrammeActions();
  const { deleteItem, restoreItem } = useAgendaItemActions();
  const business = useWardBusiness(programme).data ?? [];
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { meetingId } = programme;
  const parts = listActiveParts(programme);
  const isEditable = programme.status !== 'approved';
  const canPlan = isLeader && isEditable;
  const closeSheet = () => setSheet(null);
  const businessSummary = (['release', 'sustain'] as const)
    .map((action) => ({ action, count: business.filter((item) => item.action === action).length }))
    .flatMap(({ action, count }) => (count > 0 ? t(`sacrament.business.${action}Count`, { count }) : []))
    .join(', ');

  function getPressHandler(part: Part) {
    if (!part.kind) {
      const item = agenda?.items.find(({ id }) => id === part.id);
      const canEdit = canPlan || (isEditable && item?.createdBy === member.id);
      return item && canEdit ? () => setSheet({ type: 'item', item }) : undefined;
    }
    // An open hymn or prayer needs only a choice, so its picker opens at once.
    const type = isPartOpen(part) && !getPartRule(part).hasTopic ? 'pick' : 'edit';
    return canPlan ? () => setSheet({ type, part }) : undefined;
  }

  function savePart(part: Part, changes: PartChanges) {
    updatePart(meetingId, part.id, changes);
    haptics.confirm();
  }

  function removePart(part: Part) {
    const item = toAgendaItem(part, meetingId);
    deleteItem(item);
    closeSheet();
    showUndo(t('sacrament.programme.removed', { title: getPartLabel(part, organization.unitType) }), () =>
      restoreItem(item, parts.indexOf(part)),
    );
  }

  return (
    <Section
      title={t('sacrament.programme.order')}
      action={
        canPlan
          ? {
              label: t('sacrament.programme.reorder'),
              icon: 'swap-vertical',
              onPress: () => navigation.navigate('ProgrammeOrder', { meetingId }),
            }
          : undefined
      }
    >
      <RowGroup>
        {parts.map((part) => (
          <PartRow
            key={part.id}
            part={part}
            summary={part.kind === 'wardBusiness' ? businessSummary : undefined}
            onPress={getPressHandler(part)}
          />
        ))}
      </RowGroup>
      {(canPlan || (isEditable && agenda)) && (
        <Button
          label={t('sacrament.programme.add')}
          icon="add"
          variant="text"
          onPress={() => setSheet({ type: canPlan ? 'add' : 'item' })}
        />
      )}
      {sheet?.type === 'add' && (
        <ActionSheet
          title={t('sacrament.programme.add')}
          onClose={closeSheet}
          actions={[
            ...listAddableKinds(programme).map((kind) => ({
              label: getPartLabel({ kind, title: '' }, organization.unitType),
              icon: getPartIcon({ kind }),
              onPress: () => addPart(meetingId, kind),
            })),
            {
              label: t('sacrament.programme.otherItem'),
              subtitle: t('sacrament.programme.otherItemHint'),
              icon: 'create-outline',
              isDisabled: !agenda,
              onPress: () => setSheet({ type: 'item' }),
            },
          ]}
        />
      )}
      {sheet?.type === 'item' && agenda && (
        <AgendaItemSheet agenda={agenda} item={sheet.item} onClose={closeSheet} />
      )}
      {sheet?.type === 'pick' && (
        <PartPicker
          part={sheet.part}
          onChange={(changes) => savePart(sheet.part, changes)}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'edit' && (
        <PartSheet
          part={sheet.part}
          onSave={(changes) => savePart(sheet.part, changes)}
          onRemove={() => removePart(sheet.part)}
          onClose={closeSheet}
        />
      )}
    </Section>
  );
}
