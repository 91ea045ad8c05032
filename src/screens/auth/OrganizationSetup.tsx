import { getCalendars } from 'expo-localization';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ErrorNotice, SegmentedControl } from '../../components';
import { ApiError, getErrorMessage } from '../../lib/api/errors';
import { INVITE_CODE_LENGTH } from '../../lib/api/invites';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { NameField } from '../settings/NameField';
import { OrganizationFields, type OrganizationValues } from '../settings/OrganizationFields';
import { InviteCodeField } from './InviteCodeField';
import { useInviteLink } from './InviteLinkProvider';

type Mode = 'join' | 'create';

function getDefaultOrganization(): OrganizationValues {
  return { name: '', unitType: 'ward', timeZone: getCalendars()[0]?.timeZone ?? 'UTC' };
}

/** Joins an organization with a code, or creates one. */
export function OrganizationSetup(): ReactElement {
  const { t } = useTranslation();
  const { code: linkedCode, clearCode } = useInviteLink();
  const redemption = useApiMutation('POST /invites/redeem');
  const creation = useApiMutation('POST /orgs');
  const [mode, setMode] = useState<Mode>('join');
  const [code, setCode] = useState('');
  const [displayName, setDisplayName] = useState('');
  const [organization, setOrganization] = useState(getDefaultOrganization);
  const [isSubmitted, setIsSubmitted] = useState(false);

  if (linkedCode && (linkedCode !== code || mode !== 'join')) {
    setCode(linkedCode);
    setMode('join');
  }
  useEffect(() => {
    if (linkedCode) clearCode();
  }, [linkedCode, clearCode]);

  const isJoining = mode === 'join';
  const mutation = isJoining ? redemption : creation;
  const isCodeComplete = code.length === INVITE_CODE_LENGTH;
  const isCodeRefused = mutation.error instanceof ApiError && mutation.error.code.startsWith('invite_');

  function getCodeError() {
    if (isCodeRefused) return getErrorMessage(mutation.error);
    return isSubmitted && !isCodeComplete ? t('auth.onboarding.codeIncomplete') : null;
  }

  function changeMode(nextMode: Mode) {
    setMode(nextMode);
    setIsSubmitted(false);
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setIsSubmitted(false);
    redemption.reset();
  }

  function submitForm() {
    setIsSubmitted(true);
    if (!displayName.trim()) return;
    if (isJoining && isCodeComplete) redemption.mutate({ body: { code, displayName } });
    if (!isJoining && organization.name.trim()) creation.mutate({ body: { ...organization, displayName } });
  }

  return (
    <>
      <SegmentedControl
        label={t('auth.onboarding.modeLabel')}
        options={[
          { value: 'join', label: t('auth.onboarding.joinTab') },
          { value: 'create', label: t('auth.onboarding.createTab') },
        ]}
        value={mode}
        onChange={changeMode}
      />
      {isJoining ? (
        <InviteCodeField value={code} onChange={changeCode} error={getCodeError()} />
      ) : (
        <OrganizationFields values={organization} onChange={setOrganization} isSubmitted={isSubmitted} />
      )}
      <NameField
        label={t('settings.profile.name')}
        hint={isJoining ? undefined : t('auth.onboarding.adminHint')}
        autoComplete="name"
        value={displayName}
        onChangeText={setDisplayName}
        isSubmitted={isSubmitted}
        onSubmitEditing={submitForm}
      />
      {!isCodeRefused && <ErrorNotice error={mutation.error} />}
      <Button
        label={isJoining ? t('auth.onboarding.join') : t('auth.onboarding.create')}
        isPending={mutation.isPending}
        onPress={submitForm}
      />
    </>
  );
}
