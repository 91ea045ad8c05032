import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, ErrorNotice, Notice, Spinner, Text } from '../../components';
import type { Me } from '../../lib/api/me';
import type { QueryState } from '../../lib/api/queryState';
import { useSignOut } from '../../lib/session/UserSessionContext';
import { DeleteAccountDialog } from '../settings/DeleteAccountDialog';
import { AuthPage } from './AuthPage';
import { OrganizationSetup } from './OrganizationSetup';
import { useMembershipLossCleanup } from './useMembershipLossCleanup';

/** Shown while the account is loading or has no active membership. */
export function OnboardingScreen({ me }: { me: QueryState<Me> }): ReactElement {
  const { t } = useTranslation();
  useMembershipLossCleanup(me.data?.membership === null);
  if (!me.data) return <AccountPlaceholder me={me} />;

  const { isDeactivated, email } = me.data;
  return (
    <AuthPage
      title={isDeactivated ? t('auth.deactivated.title') : t('auth.onboarding.title')}
      message={isDeactivated ? t('auth.deactivated.message') : t('auth.onboarding.message')}
    >
      {me.isOffline && (
        <Notice tint="warning" icon="cloud-offline-outline" message={t('auth.onboarding.offline')} />
      )}
      {isDeactivated ? <DeactivatedActions me={me} /> : <OrganizationSetup />}
      <AccountFooter email={email} />
    </AuthPage>
  );
}

function AccountPlaceholder({ me }: { me: QueryState<Me> }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const isLoading = !me.isOffline && !me.error && !me.isHidden;

  return (
    <AuthPage title={t('common.appName')}>
      {isLoading && <Spinner />}
      {me.isOffline && (
        <Notice tint="warning" icon="cloud-offline-outline" message={t('auth.onboarding.offline')} />
      )}
      {!isLoading && !me.isOffline && (
        <>
          <ErrorNotice error={me.error} />
          <Button label={t('common.retry')} isPending={me.isFetching} onPress={me.refetch} />
        </>
      )}
      {!isLoading && <Button variant="text" label={t('settings.signOut.label')} onPress={() => signOut()} />}
    </AuthPage>
  );
}

function DeactivatedActions({ me }: { me: QueryState<Me> }): ReactElement {
  const { t } = useTranslation();
  const [isJoiningAnother, setIsJoiningAnother] = useState(false);
  if (isJoiningAnother) return <OrganizationSetup />;

  return (
    <>
      <ErrorNotice error={me.error} />
      <Button label={t('auth.deactivated.checkAgain')} isPending={me.isFetching} onPress={me.refetch} />
      <Button
        variant="secondary"
        label={t('auth.deactivated.joinAnother')}
        onPress={() => setIsJoiningAnother(true)}
      />
    </>
  );
}

function AccountFooter({ email }: { email: string }): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const [isDeleting, setIsDeleting] = useState(false);

  return (
    <View>
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.onboarding.signedInAs', { email })}
      </Text>
      <View style={styles.buttons}>
        <Button variant="text" size="compact" label={t('settings.signOut.label')} onPress={() => signOut()} />
        <Button
          variant="destructiveText"
          size="compact"
          label={t('settings.deletion.label')}
          onPress={() => setIsDeleting(true)}
        />
      </View>
      {isDeleting && (
        <DeleteAccountDialog
          message={t('settings.deletion.withoutOrganization')}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
