import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import {
  Button,
  Card,
  EmptyState,
  ErrorNotice,
  ListRow,
  Notice,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../components';
import { getErrorCodeMessage } from '../../lib/api/errors';
import { useIsOnline, useOfflineState } from '../../lib/offline/hooks';
import { queueSlice, type RefusedMutation } from '../../lib/offline/slices';
import { useServices } from '../../lib/services/ServicesContext';
import { useUserSession } from '../../lib/session/UserSessionContext';
import { spacing } from '../../theme';

/** Lists the edits that are waiting, and those that the server refused with their author's text. */
export function SyncSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { queue } = useUserSession();
  const isOnline = useIsOnline();
  const { pending, refused } = useOfflineState((state) => state.queue);
  const hasStorageError = useOfflineState(({ status }) => status.hasStorageError);

  return (
    <Sheet
      title={t('sync.sheet.title')}
      onClose={onClose}
      footer={
        isOnline &&
        pending.length > 0 && <Button label={t('sync.sheet.sendNow')} onPress={() => queue.resume()} />
      }
    >
      {hasStorageError && <Notice tint="danger" message={t('sync.sheet.storageFull')} />}
      {refused.length > 0 && (
        <Section title={t('sync.sheet.refused')}>
          {refused.map((edit) => (
            <RefusedEditCard key={edit.id} edit={edit} />
          ))}
        </Section>
      )}
      {pending.length > 0 && (
        <Section title={t('sync.sheet.pending')} footnote={t('sync.sheet.pendingNote')}>
          <RowGroup>
            {pending.map(({ id, label, text }) => (
              <ListRow key={id} icon="time-outline" tint="warning" title={label} subtitle={text} />
            ))}
          </RowGroup>
        </Section>
      )}
      {refused.length + pending.length === 0 && (
        <EmptyState
          icon="checkmark"
          tint="success"
          title={t('sync.sheet.emptyTitle')}
          message={t('sync.sheet.emptyMessage')}
        />
      )}
    </Sheet>
  );
}

function RefusedEditCard({ edit: { id, label, text, errorCode } }: { edit: RefusedMutation }): ReactElement {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const dispatch = useDispatch();
  const share = useMutation({
    networkMode: 'always',
    mutationFn: (value: string) => sharing.shareText(value),
  });

  return (
    <Card>
      <Text variant="title">{label}</Text>
      <Text variant="secondary" tint="danger">
        {getErrorCodeMessage(errorCode)}
      </Text>
      {text ? <Text selectable>{text}</Text> : null}
      <ErrorNotice error={share.error} />
      <View style={styles.actions}>
        {text ? (
          <Button
            label={t('sync.sheet.keepText')}
            icon="share-outline"
            variant="secondary"
            size="compact"
            onPress={() => share.mutate(text)}
          />
        ) : null}
        <Button
          label={t('common.dismiss')}
          variant="text"
          size="compact"
          onPress={() => dispatch(queueSlice.actions.dismissRefusal(id))}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
