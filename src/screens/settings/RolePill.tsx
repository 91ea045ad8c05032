import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from '../../components';
import type { Role } from '../../lib/api/members';
import type { TintName } from '../../theme';

const ROLE_TINTS: Record<Role, TintName> = { admin: 'sacrament', leader: 'council', member: 'neutral' };

export function RolePill({ role }: { role: Role }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`common.roles.${role}`)} tint={ROLE_TINTS[role]} />;
}
