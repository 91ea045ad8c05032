import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, SwitchRow, useSnackbar } from '../../components';
import { useReminderPreference } from '../../lib/actionItems/reminders';
import { getErrorMessage } from '../../lib/api/errors';
import { useServices } from '../../lib/services/ServicesContext';

/** The reminder switch, for a RowGroup in Settings. */
export function ReminderSettingsRows(): ReactElement {
  const { t } = useTranslation();
  const { notifications, systemSettings } = useServices();
  const { showMessage } = useSnackbar();
  const { isEnabled, saveEnabled } = useReminderPreference();
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function changeEnabled(isRequested: boolean) {
    if (isRequested && !(await notifications.requestPermission())) setIsPermissionDenied(true);
    else await saveEnabled(isRequested);
  }

  function openSystemSettings() {
    setIsPermissionDenied(false);
    void systemSettings.open();
  }

  return (
    <>
      <SwitchRow
        icon="notifications-outline"
        title={t('actions.reminders.setting')}
        subtitle={t('actions.reminders.settingHint')}
        value={isEnabled ?? false}
        onChange={(value) => void changeEnabled(value).catch((error) => showMessage(getErrorMessage(error)))}
      />
      {isPermissionDenied && (
        <ConfirmDialog
          icon="notifications-off-outline"
          title={t('actions.reminders.deniedTitle')}
          message={t('actions.reminders.deniedMessage')}
          confirmLabel={t('actions.reminders.openSettings')}
          onConfirm={openSystemSettings}
          onCancel={() => setIsPermissionDenied(false)}
        />
      )}
    </>
  );
}
