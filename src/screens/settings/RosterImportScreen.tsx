import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Button,
  ErrorNotice,
  FormGroup,
  Notice,
  Screen,
  Text,
  TextField,
  useDiscardGuard,
  useSnackbar,
} from '../../components';
import type { Schemas } from '../../lib/api/endpoints';
import { ApiError } from '../../lib/api/errors';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { FileTooLargeError } from '../../lib/services/FileTooLargeError';
import { useServices } from '../../lib/services/ServicesContext';
import type { ScreenProps } from '../../navigation/types';
import { RosterPreview } from './RosterPreview';

export function RosterImportScreen({ navigation }: ScreenProps<'RosterImport'>): ReactElement {
  const { t } = useTranslation();
  const { documents } = useServices();
  const { showMessage } = useSnackbar();
  const preview = useApiMutation('POST /roster/preview');
  const rosterImport = useApiMutation('POST /roster/import');
  const [text, setText] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { discardDialog, allowLeaving } = useDiscardGuard(Boolean(text.trim()));
  const filePicker = useMutation({
    networkMode: 'always',
    mutationFn: () =>
      documents.pickTextFile().catch((error) => {
        throw error instanceof FileTooLargeError ? new ApiError('too_large', 413) : error;
      }),
    onSuccess: (file) => file && preview.mutate({ body: { fileBase64: file.base64 } }),
  });

  function previewText() {
    setIsSubmitted(true);
    filePicker.reset();
    if (text.trim()) preview.mutate({ body: { text } });
  }

  function finishImport({ people }: Schemas['RosterResult']) {
    showMessage(
      t('settings.roster.done', { count: people.filter(({ matchedName }) => !matchedName).length }),
    );
    allowLeaving();
    navigation.goBack();
  }

  function changeList() {
    preview.reset();
    rosterImport.reset();
  }

  if (preview.isSuccess) {
    return (
      <>
        <RosterPreview
          result={preview.data}
          mutation={rosterImport}
          onImport={() => rosterImport.mutate(preview.variables, { onSuccess: finishImport })}
          onChangeList={changeList}
        />
        {discardDialog}
      </>
    );
  }

  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={filePicker.error ?? preview.error} />
          <Button label={t('settings.roster.preview')} isPending={preview.isPending} onPress={previewText} />
        </>
      }
    >
      <Text color="textSecondary">{t('settings.roster.message')}</Text>
      <FormGroup>
        <TextField
          label={t('settings.roster.list')}
          placeholder={t('settings.roster.placeholder')}
          error={isSubmitted && !text.trim() ? t('settings.roster.listRequired') : null}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={styles.list}
          value={text}
          onChangeText={setText}
        />
        <Button
          variant="secondary"
          icon="document-attach-outline"
          label={t('settings.roster.chooseFile')}
          onPress={() => filePicker.mutate()}
        />
      </FormGroup>
      <Notice icon="shield-checkmark-outline" message={t('settings.roster.privacy')} />
      {discardDialog}
    </Screen>
  );
}

// A fixed height keeps the buttons in reach after pasting hundreds of lines.
const styles = StyleSheet.create({ list: { height: 200 } });
