import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar, Button, EmptyState, ErrorNotice, GroupedListScreen, ListRow } from '../../components';
import type { Schemas } from '../../lib/api/endpoints';

type RosterLine = Schemas['RosterPersonRead'] | Schemas['RosterProblem'];

interface RosterPreviewProps {
  result: Schemas['RosterResult'];
  mutation: { error: unknown; isPending: boolean };
  onImport: () => void;
  onChangeList: () => void;
}

/** What an import would do with each line. */
export function RosterPreview({
  result,
  mutation,
  onImport,
  onChangeList,
}: RosterPreviewProps): ReactElement {
  const { t } = useTranslation();
  const { people, problems } = result;
  const newPeople = people.filter(({ matchedName }) => !matchedName);

  function renderLine(line: RosterLine) {
    if ('cause' in line) {
      return (
        <ListRow
          icon="alert-circle-outline"
          tint="warning"
          title={t('settings.roster.line', { number: line.lineNumber })}
          subtitle={t(`settings.roster.problems.${line.cause}`, { value: line.value })}
        />
      );
    }
    const { displayName, matchedName, email } = line;
    const isRenamed = matchedName !== null && matchedName !== displayName;
    return (
      <ListRow
        leading={<Avatar name={displayName} />}
        title={displayName}
        subtitle={isRenamed ? t('settings.roster.matchedAs', { name: matchedName }) : email}
      />
    );
  }

  return (
    <GroupedListScreen<RosterLine>
      groups={[
        { title: t('settings.roster.skipped'), items: problems },
        { title: t('settings.roster.new'), items: newPeople },
        { title: t('settings.roster.existing'), items: people.filter(({ matchedName }) => matchedName) },
      ]}
      showsCounts
      getKey={({ lineNumber }) => String(lineNumber)}
      renderRow={renderLine}
      empty={
        <EmptyState
          icon="document-text-outline"
          title={t('settings.roster.emptyTitle')}
          message={t('settings.roster.emptyMessage')}
        />
      }
      footer={
        <>
          <ErrorNotice error={mutation.error} />
          {people.length > 0 && (
            <Button
              label={t('settings.roster.confirm', { count: newPeople.length })}
              isPending={mutation.isPending}
              onPress={onImport}
            />
          )}
          <Button variant="text" label={t('settings.roster.changeList')} onPress={onChangeList} />
        </>
      }
    />
  );
}
