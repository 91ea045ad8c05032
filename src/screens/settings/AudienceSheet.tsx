import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, ListRow, RowGroup, Section, Sheet, Text } from '../../components';
import { type Member, useMembers } from '../../lib/api/members';
import type { Series } from '../../lib/api/series';
import { RolePill } from './RolePill';

interface Audience {
  seriesMembers: Member[];
  otherAdmins: Member[];
}

/** Returns the members who can sign in and read the meetings of `series`. */
export function getAudience(series: Series, members: Member[]): Audience {
  const users = members.filter(({ active, hasAccount }) => active && hasAccount);
  return {
    seriesMembers: users.filter(({ id }) => series.memberIds.includes(id)),
    otherAdmins: users.filter(({ id, role }) => role === 'admin' && !series.memberIds.includes(id)),
  };
}

interface AudienceSheetProps {
  series: Series;
  footer?: ReactNode;
  onClose: () => void;
}

export function AudienceSheet({ series, footer, onClose }: AudienceSheetProps): ReactElement {
  const { t } = useTranslation();
  const { seriesMembers, otherAdmins } = getAudience(series, useMembers().data ?? []);
  return (
    <Sheet title={t('settings.audience.title')} footer={footer} onClose={onClose}>
      <Text color="textSecondary">{t('settings.audience.message')}</Text>
      <MemberGroup title={series.name} members={seriesMembers} />
      <MemberGroup title={t('settings.audience.admins')} members={otherAdmins} />
    </Sheet>
  );
}

function MemberGroup({ title, members }: { title: string; members: Member[] }) {
  if (members.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {members.map(({ id, displayName, role }) => (
          <ListRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            trailing={<RolePill role={role} />}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
