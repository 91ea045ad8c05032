import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DropdownField, Field } from '../../components';
import { UNIT_TYPES, type UnitType, useTimeZones } from '../../lib/api/organization';
import { NameField } from './NameField';
import { getNamedTimeZones, getTimeZoneLabel } from './timeZoneLabels';

export interface OrganizationValues {
  name: string;
  unitType: UnitType;
  timeZone: string;
}

interface OrganizationFieldsProps {
  values: OrganizationValues;
  onChange: (values: OrganizationValues) => void;
  isSubmitted: boolean;
  timeZoneHint?: string;
}

export function OrganizationFields({
  values,
  onChange,
  isSubmitted,
  timeZoneHint,
}: OrganizationFieldsProps): ReactElement {
  const { t } = useTranslation();
  const allTimeZones = useTimeZones().data ?? [];
  const timeZones = new Set([values.timeZone, ...Object.keys(getNamedTimeZones()), ...allTimeZones]);

  return (
    <>
      <NameField
        label={t('settings.organization.name')}
        placeholder={t('settings.organization.namePlaceholder')}
        value={values.name}
        onChangeText={(name) => onChange({ ...values, name })}
        isSubmitted={isSubmitted}
      />
      <Field label={t('settings.organization.unitType')}>
        <ChipRow isWrapping>
          {UNIT_TYPES.map((unitType) => (
            <Chip
              key={unitType}
              role="radio"
              label={t(`settings.organization.unitTypes.${unitType}`)}
              isSelected={unitType === values.unitType}
              onPress={() => onChange({ ...values, unitType })}
            />
          ))}
        </ChipRow>
      </Field>
      <DropdownField
        label={t('settings.organization.timeZone')}
        hint={timeZoneHint}
        icon="globe-outline"
        options={[...timeZones].map((value) => ({
          value,
          label: getTimeZoneLabel(value),
          subtitle: value.split('/')[0],
        }))}
        value={values.timeZone}
        onChange={(timeZone) => onChange({ ...values, timeZone })}
      />
    </>
  );
}
