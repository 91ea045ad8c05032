import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DropdownField, Field, SERIES_TYPES, TextField } from '../../components';
import type { Schemas } from '../../lib/api/endpoints';
import { MAX_LENGTH } from '../../lib/api/limits';
import { useCurrentMember } from '../../lib/api/me';
import type { Series, SeriesType } from '../../lib/api/series';
import { i18n } from '../../locales';

const NEW_SERIES_OPTION = 'new';

/** An existing series, or, when `id` is null, one that saving creates. */
export interface SeriesChoice {
  id: string | null;
  name: string;
  type: SeriesType;
}

type UnitType = Schemas['UnitType'];

function suggestSeriesName(type: SeriesType, unitType: UnitType): string {
  if (type === 'other') return '';
  if (type === 'sacrament') return i18n.t('meetings.editor.suggestedName.sacrament');
  return i18n.t(`meetings.editor.suggestedName.${type}.${unitType}`);
}

/** Returns the first series of `type`, or a new one with the name that is usual in `unitType`. */
export function chooseSeriesOfType(
  seriesList: readonly Series[],
  type: SeriesType,
  unitType: UnitType,
): SeriesChoice {
  const series = seriesList.find((candidate) => candidate.type === type);
  return series ?? { id: null, name: suggestSeriesName(type, unitType), type };
}

interface SeriesFieldsProps {
  seriesList: readonly Series[];
  value: SeriesChoice;
  onChange: (value: SeriesChoice) => void;
  isSubmitted: boolean;
}

/** The type narrows the series. An admin can name a new series here. */
export function SeriesFields({ seriesList, value, onChange, isSubmitted }: SeriesFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { isAdmin, organization } = useCurrentMember();
  const types = SERIES_TYPES.filter((type) => isAdmin || seriesList.some((series) => series.type === type));
  const options = seriesList
    .filter(({ type }) => type === value.type)
    .map(({ id, name }) => ({ value: id, label: name }));

  function selectSeries(seriesId: string) {
    onChange(seriesList.find(({ id }) => id === seriesId) ?? { id: null, name: '', type: value.type });
  }

  return (
    <>
      <Field
        label={t('meetings.editor.type')}
        hint={value.type === 'sacrament' ? t('meetings.editor.templateHint') : undefined}
      >
        <ChipRow isWrapping>
          {types.map((type) => (
            <Chip
              key={type}
              role="radio"
              label={t(`common.seriesTypes.${type}`)}
              isSelected={type === value.type}
              onPress={() => onChange(chooseSeriesOfType(seriesList, type, organization.unitType))}
            />
          ))}
        </ChipRow>
      </Field>
      {options.length > 0 && (
        <DropdownField
          label={t('meetings.editor.series')}
          hint={t('meetings.editor.seriesHint')}
          isSearchable={false}
          options={
            isAdmin
              ? [...options, { value: NEW_SERIES_OPTION, label: t('meetings.editor.newSeries') }]
              : options
          }
          value={value.id ?? NEW_SERIES_OPTION}
          onChange={selectSeries}
        />
      )}
      {value.id === null && (
        <TextField
          label={t('meetings.editor.seriesName')}
          hint={t('meetings.editor.seriesNameHint')}
          value={value.name}
          onChangeText={(name) => onChange({ ...value, name })}
          maxLength={MAX_LENGTH.name}
          autoCapitalize="words"
          error={isSubmitted && !value.name.trim() ? t('meetings.editor.seriesNameRequired') : null}
        />
      )}
    </>
  );
}
