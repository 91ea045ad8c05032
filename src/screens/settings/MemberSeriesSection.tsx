import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CheckRow, RowGroup, Section, SERIES_STYLES, useSnackbar } from '../../components';
import { getErrorMessage } from '../../lib/api/errors';
import type { Member } from '../../lib/api/members';
import { type Series, useSeriesList } from '../../lib/api/series';
import { useApiMutation } from '../../lib/api/useApiMutation';

interface MemberSeriesSectionProps {
  member: Member;
  onRemoved: (series: Series) => void;
}

/** Adds `member` to a series or removes them, with one tap each. */
export function MemberSeriesSection({ member, onRemoved }: MemberSeriesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const seriesList = useSeriesList().data;
  if (!seriesList?.length) return null;

  const isAdmin = member.role === 'admin';
  return (
    <Section
      title={t('settings.series.title')}
      footnote={isAdmin ? t('settings.member.adminSeriesNote') : t('settings.member.seriesNote')}
    >
      <RowGroup>
        {seriesList.map((series) => (
          <MembershipRow key={series.id} series={series} member={member} onRemoved={onRemoved} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MembershipRow({ series, member, onRemoved }: MemberSeriesSectionProps & { series: Series }) {
  const { showMessage } = useSnackbar();
  const addition = useApiMutation('PUT /series/{series_id}/members/{member_id}');
  const removal = useApiMutation('DELETE /series/{series_id}/members/{member_id}');
  const isChecked = addition.isPending || (!removal.isPending && series.memberIds.includes(member.id));

  function changeMembership(isMember: boolean) {
    if (addition.isPending || removal.isPending) return;
    const request = { path: { series_id: series.id, member_id: member.id } };
    const onError = (error: Error) => showMessage(getErrorMessage(error));
    if (isMember) addition.mutate(request, { onError });
    else removal.mutate(request, { onError, onSuccess: () => onRemoved(series) });
  }

  return (
    <CheckRow
      {...SERIES_STYLES[series.type]}
      title={series.name}
      isChecked={isChecked}
      onChange={changeMembership}
    />
  );
}
