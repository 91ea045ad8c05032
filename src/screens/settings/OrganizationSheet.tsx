import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { getChangedFields, hasChangedFields } from '../../lib/getChangedFields';
import { FormSheet } from './FormSheet';
import { OrganizationFields } from './OrganizationFields';

export function OrganizationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, unitType, timeZone } = useCurrentMember().organization;
  const update = useApiMutation('PATCH /orgs/{org_id}');
  const [initialValues] = useState({ name, unitType, timeZone });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveOrganization() {
    setIsSubmitted(true);
    if (!values.name.trim()) return;
    update.mutate(
      { path: { org_id: id }, body: getChangedFields(initialValues, values) },
      { onSuccess: onClose },
    );
  }

  return (
    <FormSheet
      title={t('settings.organization.title')}
      mutation={update}
      hasUnsavedChanges={hasChangedFields(initialValues, values)}
      onSubmit={saveOrganization}
      onClose={onClose}
    >
      <FormGroup>
        <OrganizationFields
          values={values}
          onChange={setValues}
          isSubmitted={isSubmitted}
          timeZoneHint={t('settings.organization.timeZoneHint')}
        />
      </FormGroup>
    </FormSheet>
  );
}
