import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormGroup, RadioRow, RowGroup, TextField } from '../../components';
import { MAX_LENGTH } from '../../lib/api/limits';
import { type Programme, SUNDAY_KINDS } from '../../lib/sacrament/programme';
import { SUNDAY_ICONS } from './labels';

export type SundayValues = Pick<Programme, 'kind' | 'theme'>;

interface SundayFieldsProps {
  values: SundayValues;
  hasStarted?: boolean;
  onChange: (changes: Partial<SundayValues>) => void;
}

export function SundayFields({ values, hasStarted = false, onChange }: SundayFieldsProps): ReactElement {
  const { t } = useTranslation();
  const textKey = values.kind === 'noMeeting' ? 'reason' : 'theme';

  return (
    <>
      <RowGroup role="radiogroup" aria-label={t('sacrament.sunday.kind')}>
        {SUNDAY_KINDS.map((kind) => (
          <RadioRow
            key={kind}
            icon={SUNDAY_ICONS[kind]}
            tint="sacrament"
            title={t(`sacrament.kinds.${kind}.name`)}
            subtitle={t(`sacrament.kinds.${kind}.description`)}
            isSelected={values.kind === kind}
            isDisabled={hasStarted && kind === 'noMeeting'}
            onPress={() => onChange({ kind })}
          />
        ))}
      </RowGroup>
      <FormGroup>
        <TextField
          label={t(`sacrament.sunday.${textKey}`)}
          placeholder={t(`sacrament.sunday.${textKey}Placeholder`)}
          maxLength={MAX_LENGTH.title}
          value={values.theme}
          onChangeText={(theme) => onChange({ theme })}
        />
      </FormGroup>
    </>
  );
}
