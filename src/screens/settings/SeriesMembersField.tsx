import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Card, CheckRow, MemberField, RowGroup, Section } from '../../components';
import { useMembers } from '../../lib/api/members';

interface SeriesMembersFieldProps {
  memberIds: string[];
  onChange: (memberIds: string[]) => void;
}

/** Lists the members with accounts. The rest of the roster, which can be hundreds, is in a picker. */
export function SeriesMembersField({ memberIds, onChange }: SeriesMembersFieldProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers().data ?? [];
  // A row stays in the list after it is unchecked.
  const [listedIds, setListedIds] = useState(memberIds);
  const listedMembers = members.filter(
    ({ id, active, hasAccount }) => (active && hasAccount) || listedIds.includes(id),
  );

  function changeMembership(memberId: string, isMember: boolean) {
    const otherIds = memberIds.filter((id) => id !== memberId);
    setListedIds([...listedIds, memberId]);
    onChange(isMember ? [...otherIds, memberId] : otherIds);
  }

  return (
    <Section
      title={t('settings.series.members')}
      detail={t('settings.personCount', { count: memberIds.length })}
      footnote={t('settings.series.membersNote')}
    >
      <RowGroup>
        {listedMembers.map(({ id, displayName, role, hasAccount }) => (
          <CheckRow
            key={id}
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={hasAccount ? t(`common.roles.${role}`) : t('settings.member.noAccount')}
            isChecked={memberIds.includes(id)}
            onChange={(isChecked) => changeMembership(id, isChecked)}
          />
        ))}
      </RowGroup>
      <Card>
        <MemberField
          label={t('settings.series.addMember')}
          value={null}
          onChange={(memberId) => memberId && changeMembership(memberId, true)}
        />
      </Card>
    </Section>
  );
}
