import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, ListRow, Notice, Pill, RowGroup, Section, Skeleton, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useProgramme } from '../../lib/api/programmes';
import { useToday } from '../../lib/useToday';
import { getProgrammeDate, hasStarted, type Programme } from '../../lib/sacrament/programme';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ConfirmBusinessSheet } from './ConfirmBusinessSheet';
import { useWardBusiness } from './useWardBusiness';

interface WardBusinessProps {
  meetingId: string;
  isHiddenWhenEmpty?: boolean;
}

function BusinessSection({
  programme,
  isHiddenWhenEmpty,
}: {
  programme: Programme;
  isHiddenWhenEmpty: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { isLeader, organization, timeZone } = useCurrentMember();
  const today = useToday();
  const query = useWardBusiness(programme);
  const [isConfirming, setIsConfirming] = useState(false);
  const items = query.data;
  const title = t(`sacrament.business.title.${organization.unitType}`);

  if (!items?.length) {
    if (isHiddenWhenEmpty) return null;
    return (
      <Section title={title}>
        {items && (
          <Card>
            <Text variant="secondary">
              {t(isLeader ? 'sacrament.business.emptyLeader' : 'sacrament.business.emptyMember')}
            </Text>
          </Card>
        )}
        {!items &&
          (query.isOffline || query.error ? (
            <Notice tint="warning" message={t('sacrament.business.notLoaded')} />
          ) : (
            <Skeleton rowCount={1} />
          ))}
      </Section>
    );
  }

  const pendingItems = items.filter(({ isAnnounced }) => !isAnnounced);
  const isHeld = hasStarted(programme) || getProgrammeDate(programme, timeZone) <= today;
  return (
    <Section
      title={title}
      footnote={pendingItems.length > 0 ? t('sacrament.business.confidential') : undefined}
    >
      <RowGroup role="group" aria-label={title}>
        {items.map(({ action, calling, isAnnounced }) => (
          <ListRow
            key={`${action}:${calling.id}`}
            overline={calling.position}
            title={calling.memberName}
            trailing={
              <Pill
                label={t(`sacrament.business.${isAnnounced ? 'announced' : 'pending'}.${action}`)}
                icon={isAnnounced ? 'checkmark' : undefined}
                tint={isAnnounced ? 'success' : action === 'release' ? 'neutral' : 'sacrament'}
              />
            }
            onPress={() => navigation.navigate('CallingDetail', { callingId: calling.id })}
          />
        ))}
      </RowGroup>
      {isLeader && isHeld && pendingItems.length > 0 && (
        <Button
          label={t('sacrament.business.confirm')}
          variant="secondary"
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmBusinessSheet
          programme={programme}
          items={pendingItems}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}

/** The releases and sustainings of a sacrament meeting that this viewer may see. */
export function WardBusiness({
  meetingId,
  isHiddenWhenEmpty = false,
}: WardBusinessProps): ReactElement | null {
  const programme = useProgramme(meetingId).data;
  if (!programme || programme.kind === 'noMeeting') return null;
  return <BusinessSection programme={programme} isHiddenWhenEmpty={isHiddenWhenEmpty} />;
}
