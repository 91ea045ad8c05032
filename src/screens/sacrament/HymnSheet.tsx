import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormGroup, RowGroup, Sheet, SwitchRow, TextField, useSnackbar } from '../../components';
import { type Hymn, useHymnActions, useHymns } from '../../lib/api/hymns';
import { MAX_LENGTH } from '../../lib/api/limits';
import { HYMN_NUMBER_MAX_LENGTH } from '../../lib/sacrament/hymnSearch';
import { useServices } from '../../lib/services/ServicesContext';

interface HymnSheetProps {
  /** Undefined to add a hymn. */
  hymn: Hymn | undefined;
  onClose: () => void;
}

export function HymnSheet({ hymn, onClose }: HymnSheetProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { showUndo } = useSnackbar();
  const { createHymn, updateHymn, deleteHymn } = useHymnActions();
  const hymns = useHymns().data ?? [];
  const [number, setNumber] = useState(hymn?.number ?? null);
  const [title, setTitle] = useState(hymn?.title ?? '');
  const [isSacramentHymn, setIsSacramentHymn] = useState(hymn?.isSacramentHymn ?? false);
  const [showsErrors, setShowsErrors] = useState(false);
  const duplicate = hymns.find(
    (other) => number !== null && other.number === number && other.id !== hymn?.id,
  );

  function saveHymn() {
    setShowsErrors(true);
    if (!title.trim() || duplicate) return;
    const fields = { number, title: title.trim(), isSacramentHymn };
    if (hymn) updateHymn(hymn.id, fields);
    else createHymn(fields);
    haptics.confirm();
    onClose();
  }

  function removeHymn(removed: Hymn) {
    deleteHymn(removed);
    onClose();
    showUndo(t('sacrament.hymns.removed'), () =>
      createHymn({ number: removed.number, title: removed.title, isSacramentHymn: removed.isSacramentHymn }),
    );
  }

  return (
    <Sheet
      title={t(hymn ? 'sacrament.hymns.edit' : 'sacrament.hymns.add')}
      hasUnsavedChanges={
        title !== (hymn?.title ?? '') ||
        number !== (hymn?.number ?? null) ||
        isSacramentHymn !== (hymn?.isSacramentHymn ?? false)
      }
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveHymn} />}
    >
      <FormGroup>
        <TextField
          label={t('sacrament.hymns.number')}
          inputMode="numeric"
          maxLength={HYMN_NUMBER_MAX_LENGTH}
          error={duplicate && t('sacrament.hymns.numberTaken', { title: duplicate.title })}
          value={String(number ?? '')}
          onChangeText={(text) => setNumber(Number(text.replace(/\D/g, '')) || null)}
        />
        <TextField
          label={t('sacrament.hymns.hymnTitle')}
          autoCapitalize="words"
          maxLength={MAX_LENGTH.title}
          error={showsErrors && !title.trim() ? t('sacrament.hymns.titleRequired') : undefined}
          value={title}
          onChangeText={setTitle}
        />
      </FormGroup>
      <RowGroup>
        <SwitchRow
          title={t('sacrament.parts.sacramentHymn')}
          value={isSacramentHymn}
          onChange={setIsSacramentHymn}
        />
      </RowGroup>
      {hymn && (
        <Button
          label={t('sacrament.hymns.remove')}
          icon="trash-outline"
          variant="destructiveText"
          onPress={() => removeHymn(hymn)}
        />
      )}
    </Sheet>
  );
}
