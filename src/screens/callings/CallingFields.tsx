import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DropdownField, FormGroup } from '../../components';
import { useCallings, useRoster } from '../../lib/api/callings';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useMembers } from '../../lib/api/members';
import { getPersonKey, getPositionKey } from '../../lib/callings/roster';
import { groupByKey } from '../../lib/groupByKey';
import { type Calling, isCurrent } from '../../lib/callings/steps';

export type CallingNames = Pick<Calling, 'position' | 'unit' | 'memberId' | 'memberName'>;

interface CallingFieldsProps {
  values: CallingNames;
  showsErrors: boolean;
  onChange: (changes: Partial<CallingNames>) => void;
}

/** Each field suggests what is known and accepts free text. */
export function CallingFields({ values, showsErrors, onChange }: CallingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const roster = useRoster();
  const callings = useCallings().data ?? [];
  const members = useMembers().data ?? [];
  const currentCallings = groupByKey(callings.filter(isCurrent), getPersonKey);
  const limitText = (text: string) => text.slice(0, MAX_LENGTH.name);

  const positions = groupByKey(
    [...roster, { ...values, holders: [] }].filter(({ position }) => position),
    getPositionKey,
  );
  const units = new Set([...roster, values].map(({ unit }) => unit).filter(Boolean));
  const people = groupByKey(
    [
      ...members
        .filter(({ active }) => active)
        .map(({ id, displayName }) => ({ memberId: id, memberName: displayName })),
      ...callings.filter(({ memberId }) => !memberId),
      values,
    ]
      .filter(({ memberName }) => memberName)
      .sort((first, second) => first.memberName.localeCompare(second.memberName)),
    getPersonKey,
  );

  function selectPosition(key: string) {
    const [entry] = positions.get(key) ?? [];
    if (entry) onChange({ position: entry.position, unit: entry.unit });
  }

  function selectPerson(key: string) {
    const [person] = people.get(key) ?? [];
    if (person) onChange({ memberId: person.memberId, memberName: person.memberName });
  }

  const getError = (field: 'position' | 'unit' | 'memberName') =>
    showsErrors && !values[field] ? t(`callings.editor.required.${field}`) : undefined;

  return (
    <FormGroup>
      <DropdownField
        label={t('callings.editor.position')}
        placeholder={t('callings.editor.chooseOrType')}
        icon="ribbon-outline"
        error={getError('position')}
        value={getPositionKey(values)}
        options={[...positions].map(([value, [{ position, unit, holders }]]) => ({
          value,
          label: position,
          subtitle: [unit, ...holders.map(({ memberName }) => memberName)].join(' · '),
        }))}
        onChange={selectPosition}
        onCreate={(position) => onChange({ position: limitText(position) })}
      />
      <DropdownField
        label={t('callings.editor.unit')}
        placeholder={t('callings.editor.chooseOrType')}
        icon="people-outline"
        error={getError('unit')}
        value={values.unit}
        options={[...units].map((unit) => ({ value: unit, label: unit }))}
        onChange={(unit) => onChange({ unit })}
        onCreate={(unit) => onChange({ unit: limitText(unit) })}
      />
      {/* A typed name creates no member: everyone would see the new name in the member list. */}
      <DropdownField
        label={t('callings.editor.person')}
        placeholder={t('callings.editor.chooseOrType')}
        icon="person-outline"
        error={getError('memberName')}
        value={getPersonKey(values)}
        options={[...people].map(([value, [{ memberName }]]) => ({
          value,
          label: memberName,
          subtitle:
            currentCallings
              .get(value)
              ?.map(({ position }) => position)
              .join(', ') ?? t('callings.editor.noCalling'),
        }))}
        onChange={selectPerson}
        onCreate={(name) => onChange({ memberId: null, memberName: limitText(name) })}
      />
    </FormGroup>
  );
}
