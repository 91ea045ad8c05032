import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';

import { FormGroup } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { FormSheet } from './FormSheet';
import { OrganizationFields } from './OrganizationFields';

export function OrganizationSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { id, name, unitType, timeZone } = useCurrentMember().organization;
  const update = useApiMutation('PATCH /orgs/{org_id}');
  const [values, setValues] = useState({ name, unitType, timeZone });
  const [isSubmitted, setIsSubmitted] = useState(false);

  function saveOrganization() {
    setIsSubmitted(true);
    if (values.name.trim()) update.mutate({ path: { org_id: id }, body: values }, { onSuccess: onClose });
  }

  return (
    <FormSheet
      title={t('settings.organization.title')}
      mutation={update}
      hasUnsavedChanges={!shallowEqual(values, { name, unitType, timeZone })}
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
