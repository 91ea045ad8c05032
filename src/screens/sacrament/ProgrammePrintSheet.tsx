import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice, PrintSheet, RadioRow, RowGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { getProgrammeDate, type Programme } from '../../lib/sacrament/programme';
import { renderConductingSheet, renderPublicProgramme } from './documents';
import { useWardBusiness } from './useWardBusiness';

const DOCUMENT_ICONS = { public: 'people-outline', conducting: 'lock-closed-outline' } as const;

interface ProgrammePrintSheetProps {
  programme: Programme;
  onClose: () => void;
}

export function ProgrammePrintSheet({ programme, onClose }: ProgrammePrintSheetProps): ReactElement {
  const { t } = useTranslation();
  const { organization } = useCurrentMember();
  const getMemberName = useGetMemberName();
  const business = useWardBusiness(programme).data;
  const [documentType, setDocumentType] = useState<keyof typeof DOCUMENT_ICONS>('public');
  const context = { programme, organization, getMemberName };

  return (
    <PrintSheet
      title={t('sacrament.documents.title')}
      fileName={`${t(`sacrament.documents.${documentType}.name`)} ${getProgrammeDate(programme, organization.timeZone)}`}
      renderHtml={() =>
        documentType === 'public'
          ? renderPublicProgramme(context)
          : renderConductingSheet(context, business ?? [])
      }
      onClose={onClose}
    >
      <RowGroup role="radiogroup" aria-label={t('sacrament.documents.title')}>
        {(['public', 'conducting'] as const).map((type) => (
          <RadioRow
            key={type}
            icon={DOCUMENT_ICONS[type]}
            tint="sacrament"
            title={t(`sacrament.documents.${type}.name`)}
            subtitle={t(`sacrament.documents.${type}.description`)}
            isSelected={documentType === type}
            onPress={() => setDocumentType(type)}
          />
        ))}
      </RowGroup>
      {documentType === 'conducting' && !business && (
        <Notice tint="warning" message={t('sacrament.business.notLoaded')} />
      )}
    </PrintSheet>
  );
}
