import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTile, ListRow, Text } from '../../components';
import { useGetMemberName } from '../../lib/api/members';
import type { PlannerDay } from '../../lib/sacrament/planner';
import { getAssigneeId, listActiveParts } from '../../lib/sacrament/programme';
import { GapPills } from './GapPills';

interface PlannerRowProps {
  day: PlannerDay;
  onPress: (() => void) | undefined;
}

export function PlannerRow({ day: { date, programme }, onPress }: PlannerRowProps): ReactElement {
  const { t } = useTranslation();
  const getMemberName = useGetMemberName();
  const isHeld = programme !== undefined && programme.kind !== 'noMeeting';
  const tile = (
    <DateTile
      day={dayjs.utc(date).date()}
      weekday={dayjs.utc(date).format('ddd')}
      tint={isHeld ? 'sacrament' : 'neutral'}
    />
  );

  if (!programme) {
    return (
      <ListRow
        leading={tile}
        title={
          <Text variant="bodyStrong" color="textMuted">
            {t('sacrament.planner.unplanned')}
          </Text>
        }
        trailing={
          onPress && (
            <Text variant="label" color="primary">
              {t('sacrament.planner.plan')}
            </Text>
          )
        }
        onPress={onPress}
      />
    );
  }

  const kindName = t(`sacrament.kinds.${programme.kind}.name`);
  const speakers = listActiveParts(programme).flatMap(
    (part) => (part.kind === 'speaker' && getMemberName(getAssigneeId(part))) || [],
  );
  return (
    <ListRow
      leading={tile}
      overline={programme.theme ? kindName : undefined}
      title={programme.theme || kindName}
      subtitle={speakers.join(', ')}
      onPress={onPress}
    >
      {isHeld && <GapPills programme={programme} />}
    </ListRow>
  );
}
