import { type ReactElement, useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  ConfirmDialog,
  ErrorNotice,
  Field,
  FormGroup,
  ListRow,
  Notice,
  QueryPlaceholder,
  RowGroup,
  Screen,
  SERIES_STYLES,
  SERIES_TYPES,
  useDiscardGuard,
} from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import { useCurrentMember } from '../../lib/api/me';
import { useCountOpenItems } from '../../lib/api/members';
import { type Series, useSeriesList } from '../../lib/api/series';
import { useApiMutation } from '../../lib/api/useApiMutation';
import { useEnqueueMutation } from '../../lib/offline/hooks';
import { useServices } from '../../lib/services/ServicesContext';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { type Handover, HandoverSheet } from './HandoverSheet';
import { NameField } from './NameField';
import { RecordingSwitch } from './RecordingSwitch';
import { SeriesMembersField } from './SeriesMembersField';

type SeriesEdit = Partial<Omit<Series, 'id'>>;

export function SeriesEditorScreen({ route, navigation }: ScreenProps<'SeriesEditor'>): ReactElement {
  const { t } = useTranslation();
  const { ids } = useServices();
  const { member } = useCurrentMember();
  const query = useSeriesList();
  const seriesId = route.params?.seriesId;
  const [newSeries] = useState<Series>(() => ({
    id: ids.createUuid(),
    name: '',
    type: 'council',
    memberIds: [member.id],
    recordingAllowed: false,
  }));
  const series = seriesId ? query.data?.find(({ id }) => id === seriesId) : newSeries;

  useLayoutEffect(() => {
    navigation.setOptions({ title: seriesId ? t('settings.series.edit') : t('settings.series.create') });
  }, [navigation, seriesId, t]);

  if (series) return <SeriesForm series={series} isNew={!seriesId} />;
  return (
    <Screen>
      <QueryPlaceholder query={{ ...query, isHidden: query.isHidden || query.data !== undefined }} />
    </Screen>
  );
}

function SeriesForm({ series, isNew }: { series: Series; isNew: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { haptics } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const update = useApiMutation('PATCH /series/{series_id}');
  const countOpenItems = useCountOpenItems();
  const [edit, setEdit] = useState<SeriesEdit>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);
  const [handovers, setHandovers] = useState<Handover[]>([]);
  const { discardDialog, allowLeaving } = useDiscardGuard(Object.keys(edit).length > 0);
  const values = { ...series, ...edit };
  const changeValues = (changes: SeriesEdit) => setEdit({ ...edit, ...changes });

  function closeEditor() {
    allowLeaving();
    navigation.goBack();
  }

  /** Shows the first of `remainingHandovers`, or leaves when there is none. */
  function offerHandovers(remainingHandovers: Handover[]) {
    setHandovers(remainingHandovers);
    if (remainingHandovers.length === 0) closeEditor();
  }

  function saveSeries() {
    setIsSubmitted(true);
    const name = values.name.trim();
    if (!name) return;
    haptics.confirm();
    if (isNew) {
      enqueueMutation(
        { endpoint: 'POST /series', body: { ...values, name } },
        { label: t('settings.series.create'), text: name },
      );
      return closeEditor();
    }
    // A change of access is never queued: the admin has to know that it took effect.
    const departures = series.memberIds
      .filter((memberId) => !values.memberIds.includes(memberId))
      .map((memberId) => ({ memberId, series: values, itemCount: countOpenItems(memberId, series.id) }))
      .filter(({ itemCount }) => itemCount > 0);
    update.mutate(
      { path: { series_id: series.id }, body: edit },
      { onSuccess: () => offerHandovers(departures) },
    );
  }

  return (
    <Screen
      footer={
        <>
          {isSubmitted && !values.name.trim() && (
            <Notice tint="danger" message={t('settings.series.nameRequired')} />
          )}
          <ErrorNotice error={update.error} />
          <Button label={t('common.save')} isPending={update.isPending} onPress={saveSeries} />
        </>
      }
    >
      <FormGroup>
        <NameField
          label={t('settings.series.name')}
          placeholder={t('settings.series.namePlaceholder')}
          value={values.name}
          onChangeText={(name) => changeValues({ name })}
          isSubmitted={isSubmitted}
        />
        <Field label={t('settings.series.type')}>
          <ChipRow isWrapping>
            {SERIES_TYPES.map((type) => (
              <Chip
                key={type}
                role="radio"
                icon={SERIES_STYLES[type].icon}
                label={t(`common.seriesTypes.${type}`)}
                isSelected={type === values.type}
                onPress={() => changeValues({ type })}
              />
            ))}
          </ChipRow>
        </Field>
      </FormGroup>
      {!isNew && (
        <RowGroup>
          <ListRow
            icon="repeat-outline"
            title={t('settings.series.schedule')}
            onPress={() => navigation.navigate('SeriesSchedule', { seriesId: series.id })}
          />
        </RowGroup>
      )}
      <SeriesMembersField
        memberIds={values.memberIds}
        onChange={(memberIds) => changeValues({ memberIds })}
      />
      <RecordingSwitch
        seriesType={values.type}
        value={values.recordingAllowed}
        onChange={(recordingAllowed) => changeValues({ recordingAllowed })}
      />
      {!isNew && (
        <Button
          variant="destructiveText"
          label={t('settings.series.delete')}
          onPress={() => setIsDeleting(true)}
        />
      )}
      {isDeleting && (
        <DeletionDialog series={series} onDeleted={closeEditor} onClose={() => setIsDeleting(false)} />
      )}
      {handovers[0] && (
        <HandoverSheet
          key={handovers[0].memberId}
          handover={handovers[0]}
          onClose={() => offerHandovers(handovers.slice(1))}
        />
      )}
      {discardDialog}
    </Screen>
  );
}

interface DeletionDialogProps {
  series: Series;
  onDeleted: () => void;
  onClose: () => void;
}

function DeletionDialog({ series, onDeleted, onClose }: DeletionDialogProps): ReactElement {
  const { t } = useTranslation();
  const deletion = useApiMutation('DELETE /series/{series_id}');

  // The refetch unmounts this dialog, which would cancel an `onSuccess` callback. The error shows below.
  const deleteSeries = () =>
    deletion.mutateAsync({ path: { series_id: series.id } }).then(onDeleted, () => {});

  return (
    <ConfirmDialog
      icon="trash-outline"
      title={t('settings.series.deleteTitle', { name: series.name })}
      message={t('settings.series.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isPending={deletion.isPending}
      error={deletion.error && getErrorMessage(deletion.error)}
      onConfirm={deleteSeries}
      onCancel={onClose}
    />
  );
}
