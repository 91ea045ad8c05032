import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, ListRow, RowGroup, Section } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useRecordExport } from '../../lib/api/organization';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { OrganizationSheet } from './OrganizationSheet';
import { RetentionSheet } from './RetentionSheet';
import { getTimeZoneLabel } from './timeZoneLabels';

export function AdministrationSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { organization } = useCurrentMember();
  const [overlay, setOverlay] = useState<'organization' | 'retention' | 'export' | null>(null);
  const closeOverlay = () => setOverlay(null);

  return (
    <Section title={t('settings.sections.administration')}>
      <RowGroup>
        <ListRow
          icon="globe-outline"
          title={t('settings.organization.title')}
          subtitle={getTimeZoneLabel(organization.timeZone)}
          onPress={() => setOverlay('organization')}
        />
        <ListRow
          icon="mic-outline"
          title={t('settings.retention.title')}
          subtitle={t('settings.retention.period', { count: organization.retentionDays })}
          onPress={() => setOverlay('retention')}
        />
        <ListRow
          icon="time-outline"
          title={t('settings.audit.title')}
          subtitle={t('settings.audit.subtitle')}
          onPress={() => navigation.navigate('AuditLog')}
        />
        <ListRow
          icon="download-outline"
          title={t('settings.export.title')}
          subtitle={t('settings.export.subtitle')}
          onPress={() => setOverlay('export')}
        />
      </RowGroup>
      {overlay === 'organization' && <OrganizationSheet onClose={closeOverlay} />}
      {overlay === 'retention' && <RetentionSheet onClose={closeOverlay} />}
      {overlay === 'export' && <ExportDialog onClose={closeOverlay} />}
    </Section>
  );
}

function ExportDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const recordExport = useRecordExport();
  return (
    <ConfirmDialog
      icon="download-outline"
      title={t('settings.export.dialogTitle')}
      message={t('settings.export.message')}
      confirmLabel={t('settings.export.confirm')}
      isPending={recordExport.isPending}
      error={recordExport.error && getErrorMessage(recordExport.error)}
      onConfirm={() => recordExport.mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
