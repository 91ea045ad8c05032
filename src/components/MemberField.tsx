import type { ReactElement } from 'react';

import { MAX_LENGTH } from '../lib/api/limits';
import { useCurrentMember } from '../lib/api/me';
import { useAddMember, useMembers } from '../lib/api/members';
import { DropdownField } from './DropdownField';
import type { FieldProps } from './Field';

interface MemberFieldProps extends FieldProps {
  value: string | null | undefined;
  onChange: (memberId: string | null) => void;
  /** Listed first, such as the series' members. */
  preferredIds?: readonly string[];
  placeholder?: string;
  isClearable?: boolean;
  isDisabled?: boolean;
}

/** Picks an active member. A leader can add someone by typing a new name. */
export function MemberField({
  value,
  onChange,
  preferredIds = [],
  isClearable = false,
  ...fieldProps
}: MemberFieldProps): ReactElement {
  const { isLeader } = useCurrentMember();
  const members = useMembers().data ?? [];
  const addMember = useAddMember();
  const options = members
    .filter((member) => member.active || member.id === value)
    .sort(
      (first, second) => Number(preferredIds.includes(second.id)) - Number(preferredIds.includes(first.id)),
    )
    .map((member) => ({ value: member.id, label: member.displayName }));

  return (
    <DropdownField
      {...fieldProps}
      icon="person-outline"
      options={options}
      value={value}
      onChange={onChange}
      onClear={isClearable ? () => onChange(null) : undefined}
      onCreate={isLeader ? (name) => onChange(addMember(name.slice(0, MAX_LENGTH.name))) : undefined}
    />
  );
}
