import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RadioRow, RowGroup, Section } from '../../components';
import { type Role, ROLES } from '../../lib/api/members';

interface RoleOptionsProps {
  value: Role;
  onChange: (role: Role) => void;
}

export function RoleOptions({ value, onChange }: RoleOptionsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.member.role')}>
      <RowGroup role="radiogroup" aria-label={t('settings.member.role')}>
        {ROLES.map((role) => (
          <RadioRow
            key={role}
            title={t(`common.roles.${role}`)}
            subtitle={t(`settings.roleDescriptions.${role}`)}
            isSelected={role === value}
            onPress={() => onChange(role)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
