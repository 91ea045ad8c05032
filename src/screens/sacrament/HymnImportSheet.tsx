import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ErrorNotice,
  FormGroup,
  ListRow,
  Notice,
  RowGroup,
  Section,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { useImportHymns } from '../../lib/api/hymns';
import { FileTooLargeError } from '../../lib/services/FileTooLargeError';
import { useServices } from '../../lib/services/ServicesContext';

export function HymnImportSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { documents } = useServices();
  const importHymns = useImportHymns();
  const [text, setText] = useState('');
  const [fileError, setFileError] = useState<'tooLarge' | 'unreadable' | null>(null);
  const isFileUpload = importHymns.variables?.body.fileBase64 !== undefined;

  async function importFile() {
    setFileError(null);
    try {
      const file = await documents.pickTextFile();
      if (file) importHymns.mutate({ body: { fileBase64: file.base64 } });
    } catch (error) {
      setFileError(error instanceof FileTooLargeError ? 'tooLarge' : 'unreadable');
    }
  }

  if (importHymns.data) {
    const { addedCount, updatedCount, unchangedCount, skippedCount, skippedLines } = importHymns.data;
    const summary = [
      t('sacrament.import.added', { count: addedCount }),
      updatedCount > 0 && t('sacrament.import.updated', { count: updatedCount }),
      unchangedCount > 0 && t('sacrament.import.unchanged', { count: unchangedCount }),
    ]
      .filter(Boolean)
      .join('\n');
    return (
      <Sheet
        title={t('sacrament.import.title')}
        onClose={onClose}
        footer={<Button label={t('common.done')} onPress={onClose} />}
      >
        <Notice tint="success" message={summary} />
        {skippedCount > 0 && (
          <Section title={t('sacrament.import.skipped', { count: skippedCount })} tint="warning">
            <RowGroup>
              {skippedLines.map((line) => (
                <ListRow
                  key={line.lineNumber}
                  overline={t('sacrament.import.line', { number: line.lineNumber })}
                  title={line.text}
                  subtitle={t(`sacrament.import.reasons.${line.reason}`)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('sacrament.import.title')}
      hasUnsavedChanges={text !== ''}
      onClose={onClose}
      footer={
        <Button
          label={t('sacrament.import.importText')}
          isDisabled={!text.trim()}
          isPending={importHymns.isPending && !isFileUpload}
          onPress={() => importHymns.mutate({ body: { text } })}
        />
      }
    >
      <Text variant="secondary">{t('sacrament.import.message')}</Text>
      <Button
        label={t('sacrament.import.chooseFile')}
        icon="document-outline"
        variant="secondary"
        isPending={importHymns.isPending && isFileUpload}
        onPress={importFile}
      />
      {fileError && <Notice tint="danger" message={t(`sacrament.import.${fileError}`)} />}
      <ErrorNotice error={importHymns.error} />
      <FormGroup>
        <TextField
          multiline
          autoCorrect={false}
          label={t('sacrament.import.paste')}
          placeholder={t('sacrament.import.example')}
          value={text}
          onChangeText={setText}
        />
      </FormGroup>
    </Sheet>
  );
}
