import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Pill, Text } from '../../components';
import { useCurrentMember } from '../../lib/api/me';
import { useGetMemberName } from '../../lib/api/members';
import { formatHymn, getAssigneeId, getPartRule, isPartOpen, type Part } from '../../lib/sacrament/programme';
import { useTheme } from '../../theme';
import { getPartLabel } from './labels';

const INVITATION_TINTS = {
  none: 'neutral',
  invited: 'warning',
  confirmed: 'success',
  declined: 'danger',
} as const;

interface PartRowProps {
  part: Part;
  /** Shown above the notes. */
  summary?: string;
  onPress?: () => void;
}

/** The part's name above its person or hymn; amber while it is open. */
export function PartRow({ part, summary, onPress }: PartRowProps): ReactElement {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const getMemberName = useGetMemberName();
  const label = getPartLabel(part, useCurrentMember().organization.unitType);
  const { person, hasHymn } = getPartRule(part);
  const isOpen = isPartOpen(part);
  const name = getMemberName(getAssigneeId(part));
  const value = person ? name : formatHymn(part.hymnNumber, part.hymnTitle);
  const hasSlot = Boolean(person ?? hasHymn);
  const invitation = part.invitation ?? 'none';
  const placeholder = (
    <Text variant="title" color="textMuted" tint={isOpen ? 'warning' : undefined}>
      {t(isOpen ? (person ? 'sacrament.part.noPerson' : 'sacrament.part.noHymn') : 'sacrament.part.optional')}
    </Text>
  );

  return (
    <View style={isOpen && { backgroundColor: tints.warning.background }}>
      <ListRow
        onPress={onPress}
        overline={hasSlot ? label : undefined}
        title={hasSlot ? value || placeholder : label}
        subtitle={[!person && name, part.topic, summary, part.notes].filter(Boolean).join('\n')}
        trailing={
          person === 'talk' &&
          name && <Pill label={t(`sacrament.invitation.${invitation}`)} tint={INVITATION_TINTS[invitation]} />
        }
      >
        {invitation === 'declined' && (
          <Pill
            label={t('sacrament.part.declinedBy', { name: getMemberName(part.memberId) })}
            tint="danger"
          />
        )}
      </ListRow>
    </View>
  );
}
