import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, RowGroup, Section, useSnackbar } from '../../components';
import { type AgendaItem, useAgendaItemActions } from '../../lib/api/agenda';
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
import { getPartIcon, getPartLabel } from './labels';
import { PartPicker } from './PartPicker';
import { PartRow } from './PartRow';
import { PartSheet } from './PartSheet';
import { useWardBusiness } from './useWardBusiness';

type OpenSheet = { type: 'add' } | { type: 'edit' | 'pick'; part: Part };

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
  const { isLeader, organization } = useCurrentMember();
  const { addPart, updatePart } = useProgrammeActions();
  const { deleteItem, restoreItem } = useAgendaItemActions();
  const business = useWardBusiness(programme).data ?? [];
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const { meetingId } = programme;
  const parts = listActiveParts(programme);
  const canPlan = isLeader && programme.status !== 'approved';
  const closeSheet = () => setSheet(null);
  const businessSummary = (['release', 'sustain'] as const)
    .map((action) => ({ action, count: business.filter((item) => item.action === action).length }))
    .flatMap(({ action, count }) => (count > 0 ? t(`sacrament.business.${action}Count`, { count }) : []))
    .join(', ');

  function openPart(part: Part) {
    // An open hymn or prayer needs only a choice, so its picker opens at once.
    setSheet({ type: isPartOpen(part) && !getPartRule(part).hasTopic ? 'pick' : 'edit', part });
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
    <Section title={t('sacrament.programme.order')}>
      <RowGroup>
        {parts.map((part) => (
          <PartRow
            key={part.id}
            part={part}
            summary={part.kind === 'wardBusiness' ? businessSummary : undefined}
            onPress={canPlan ? () => openPart(part) : undefined}
          />
        ))}
      </RowGroup>
      {canPlan && (
        <Button
          label={t('sacrament.programme.add')}
          icon="add"
          variant="text"
          onPress={() => setSheet({ type: 'add' })}
        />
      )}
      {sheet?.type === 'add' && (
        <ActionSheet
          title={t('sacrament.programme.add')}
          onClose={closeSheet}
          actions={listAddableKinds(programme).map((kind) => ({
            label: getPartLabel({ kind, title: '' }, organization.unitType),
            icon: getPartIcon({ kind }),
            onPress: () => addPart(meetingId, kind),
          }))}
        />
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
