import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, ListRow, QueryPlaceholder, RowGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useProgramme, useProgrammeActions } from '../../lib/api/programmes';
import { GapPills } from './GapPills';
import { SUNDAY_ICONS } from './labels';
import { PartList } from './PartList';
import { ProgrammePrintSheet } from './ProgrammePrintSheet';
import { SundayKindSheet } from './SundayKindSheet';
import { WardBusiness } from './WardBusiness';

/** A sacrament meeting's kind, order of service, business and documents. Render it inside a Screen. */
export function SacramentProgramme({ meetingId }: { meetingId: string }): ReactElement {
  const { t } = useTranslation();
  const { isLeader } = useCurrentMember();
  const { updateProgramme } = useProgrammeActions();
  const query = useProgramme(meetingId);
  const [sheet, setSheet] = useState<'kind' | 'print' | null>(null);
  const programme = query.data;
  if (!programme) return <QueryPlaceholder query={query} />;

  const { kind, theme } = programme;
  const canPlan = isLeader && programme.status !== 'approved';
  const isHeld = kind !== 'noMeeting';
  const hasTemplate = programme.parts.some((part) => part.kind);
  const isUnsent = query.isOffline && programme.parts.length === 0;

  return (
    <>
      <RowGroup>
        <ListRow
          icon={SUNDAY_ICONS[kind]}
          tint="sacrament"
          title={t(`sacrament.kinds.${kind}.name`)}
          subtitle={theme}
          onPress={canPlan ? () => setSheet('kind') : undefined}
        >
          {isHeld && <GapPills programme={programme} />}
        </ListRow>
        {isHeld && hasTemplate && (
          <ListRow
            icon="print-outline"
            title={t('sacrament.documents.title')}
            onPress={() => setSheet('print')}
          />
        )}
      </RowGroup>
      {!isHeld && (
        <EmptyState
          icon="moon-outline"
          tint="neutral"
          title={t('sacrament.programme.noMeetingTitle')}
          message={t('sacrament.programme.noMeetingMessage')}
        />
      )}
      {isHeld && isUnsent && (
        <EmptyState
          icon="cloud-offline-outline"
          tint="warning"
          title={t('sacrament.programme.unsentTitle')}
          message={t('sacrament.programme.unsentMessage')}
        />
      )}
      {isHeld && canPlan && !hasTemplate && !isUnsent && (
        <Button
          label={t('sacrament.programme.applyTemplate')}
          variant="secondary"
          onPress={() => updateProgramme(meetingId, { kind })}
        />
      )}
      {isHeld && programme.parts.length > 0 && <PartList programme={programme} />}
      <WardBusiness meetingId={meetingId} />
      {sheet === 'kind' && <SundayKindSheet programme={programme} onClose={() => setSheet(null)} />}
      {sheet === 'print' && <ProgrammePrintSheet programme={programme} onClose={() => setSheet(null)} />}
    </>
  );
}
