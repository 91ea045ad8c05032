import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeaderButton, IconButton, QueryPlaceholder, Screen, StaleNotice, Text } from '../../components';
import { useAgenda } from '../../lib/api/agenda';
import { useCurrentMember } from '../../lib/api/me';
import { useProgramme, useProgrammes } from '../../lib/api/programmes';
import { formatInstant } from '../../lib/dates';
import type { ScreenProps } from '../../navigation/types';
import { SacramentProgramme } from './SacramentProgramme';

/** One Sunday of the planner, with arrows to its neighbours. */
export function ProgrammeScreen({ navigation, route }: ScreenProps<'Programme'>): ReactElement {
  const { t } = useTranslation();
  const { meetingId } = route.params;
  const { timeZone } = useCurrentMember();
  const query = useProgramme(meetingId);
  const programmes = useProgrammes().data ?? [];
  const programme = query.data;
  const isLoaded = programme !== undefined;
  // The programme refetches when this poll reports a new revision.
  useAgenda(meetingId, { isPolling: true, isEnabled: Boolean(programme?.parts.length) });

  useLayoutEffect(() => {
    navigation.setOptions({
      headerRight: () =>
        isLoaded && (
          <HeaderButton
            label={t('sacrament.programme.openMeeting')}
            onPress={() => navigation.navigate('Meeting', { meetingId })}
          />
        ),
    });
  }, [navigation, isLoaded, meetingId, t]);

  if (!programme)
    return (
      <Screen>
        <QueryPlaceholder query={query} />
      </Screen>
    );

  const weeks = programmes
    .filter(({ seriesId }) => seriesId === programme.seriesId)
    .sort((first, second) => Date.parse(first.startsAt) - Date.parse(second.startsAt));
  const index = weeks.findIndex((week) => week.meetingId === meetingId);
  function renderArrow(direction: 'back' | 'forward', targetId: string | undefined) {
    return (
      <IconButton
        icon={`chevron-${direction}`}
        label={t(`sacrament.programme.${direction}`)}
        isDisabled={!targetId}
        onPress={() => navigation.setParams({ meetingId: targetId })}
      />
    );
  }

  return (
    <Screen onRefresh={query.refetch}>
      <StaleNotice query={query} />
      <View style={styles.week}>
        {renderArrow('back', weeks[index - 1]?.meetingId)}
        <View style={styles.date}>
          <Text role="heading" variant="header" align="center">
            {formatInstant(programme.startsAt, timeZone, 'weekdayDate')}
          </Text>
          {programme.kind !== 'noMeeting' && (
            <Text variant="secondary" align="center">
              {[formatInstant(programme.startsAt, timeZone, 'time'), programme.location]
                .filter(Boolean)
                .join(' · ')}
            </Text>
          )}
        </View>
        {renderArrow('forward', weeks[index + 1]?.meetingId)}
      </View>
      <SacramentProgramme key={meetingId} meetingId={meetingId} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', alignItems: 'center' },
  date: { flex: 1 },
});
