import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FloatingButton,
  ListRow,
  Pill,
  QueryPlaceholder,
  RowGroup,
  Screen,
  Section,
  SERIES_STYLES,
  StaleNotice,
} from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { type Series, useSeriesList } from '../../lib/api/series';
import type { ScreenProps } from '../../navigation/types';
import { AudienceSheet } from './AudienceSheet';

export function SeriesListScreen({ navigation }: ScreenProps<'SeriesList'>): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, isLeader } = useCurrentMember();
  const query = useSeriesList();
  const [openSeries, setOpenSeries] = useState<Series | null>(null);
  const creationButton = {
    label: t('settings.series.create'),
    onPress: () => navigation.navigate('SeriesEditor'),
  };

  function openSchedule(seriesId: string) {
    setOpenSeries(null);
    navigation.navigate('SeriesSchedule', { seriesId });
  }

  if (!query.data?.length) {
    return (
      <Screen onRefresh={query.refetch}>
        {query.data ? (
          <EmptyState
            icon="albums-outline"
            title={t('settings.series.emptyTitle')}
            message={isAdmin ? t('settings.series.explanation') : t('settings.series.emptyForMember')}
            action={isAdmin ? creationButton : undefined}
          />
        ) : (
          <QueryPlaceholder query={query} />
        )}
      </Screen>
    );
  }

  return (
    <Screen onRefresh={query.refetch} floatingButton={isAdmin && <FloatingButton {...creationButton} />}>
      <StaleNotice query={query} />
      <Section footnote={t('settings.series.explanation')}>
        <RowGroup>
          {query.data.map((series) => (
            <ListRow
              key={series.id}
              {...SERIES_STYLES[series.type]}
              title={series.name}
              subtitle={[
                t(`common.seriesTypes.${series.type}`),
                t('settings.personCount', { count: series.memberIds.length }),
              ].join(' · ')}
              onPress={() =>
                isAdmin ? navigation.navigate('SeriesEditor', { seriesId: series.id }) : setOpenSeries(series)
              }
            >
              {series.recordingAllowed && (
                <Pill icon="mic-outline" tint="warning" label={t('settings.series.recordingAllowed')} />
              )}
            </ListRow>
          ))}
        </RowGroup>
      </Section>
      {openSeries && (
        <AudienceSheet
          series={openSeries}
          footer={
            isLeader && (
              <Button
                variant="secondary"
                icon="repeat-outline"
                label={t('settings.series.schedule')}
                onPress={() => openSchedule(openSeries.id)}
              />
            )
          }
          onClose={() => setOpenSeries(null)}
        />
      )}
    </Screen>
  );
}
