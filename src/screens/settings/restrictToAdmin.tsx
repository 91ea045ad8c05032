import type { ComponentType, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoAccessState, Screen } from '../../components';
import { useCurrentMember } from '../../lib/api/me';

/** Returns a screen that shows `AdminScreen` to admins, and the reason to anyone else. */
export function restrictToAdmin<Props extends object>(
  AdminScreen: ComponentType<Props>,
): ComponentType<Props> {
  return function RestrictedScreen(props: Props): ReactElement {
    const { t } = useTranslation();
    const { isAdmin } = useCurrentMember();
    if (isAdmin) return <AdminScreen {...props} />;

    return (
      <Screen>
        <NoAccessState title={t('settings.adminOnly.title')} message={t('settings.adminOnly.message')} />
      </Screen>
    );
  };
}
