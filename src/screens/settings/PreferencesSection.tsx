import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog, RowGroup, Section, SwitchRow, useSnackbar } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { useServices } from '../../lib/services/ServicesContext';
import { ReminderSettingsRows } from '../actions/ReminderSettingsRows';
import { useAppLockSetting } from '../auth/AppLock';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.sections.preferences')}>
      <RowGroup>
        <ReminderSettingsRows />
        <EmailRow />
        <AppLockRow />
      </RowGroup>
    </Section>
  );
}

function EmailRow(): ReactElement {
  const { t } = useTranslation();
  const { showMessage } = useSnackbar();
  const { receivesEmail } = useCurrentMember();
  const update = useApiMutation('PATCH /me');

  return (
    <SwitchRow
      icon="mail-outline"
      title={t('settings.email.title')}
      subtitle={t('settings.email.subtitle')}
      value={update.isPending ? Boolean(update.variables.body.receivesEmail) : receivesEmail}
      onChange={(value) =>
        update.mutate(
          { body: { receivesEmail: value } },
          { onError: (error) => showMessage(getErrorMessage(error)) },
        )
      }
    />
  );
}

function AppLockRow(): ReactElement {
  const { t } = useTranslation();
  const { deviceLock } = useServices();
  const { showMessage } = useSnackbar();
  const { isEnabled, setEnabled } = useAppLockSetting();
  const [isUnavailable, setIsUnavailable] = useState(false);
  const closeDialog = () => setIsUnavailable(false);

  async function changeEnabled(isRequested: boolean) {
    if (isRequested && !(await deviceLock.isAvailable())) setIsUnavailable(true);
    else await setEnabled(isRequested);
  }

  return (
    <>
      <SwitchRow
        icon="finger-print-outline"
        title={t('settings.lock.title')}
        subtitle={t('settings.lock.subtitle')}
        value={isEnabled}
        onChange={(value) => void changeEnabled(value).catch((error) => showMessage(getErrorMessage(error)))}
      />
      {isUnavailable && (
        <Dialog
          icon="lock-open-outline"
          title={t('settings.lock.unavailableTitle')}
          message={t('settings.lock.unavailableMessage')}
          onClose={closeDialog}
          footer={<Button label={t('common.close')} onPress={closeDialog} />}
        />
      )}
    </>
  );
}
