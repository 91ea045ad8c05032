import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Pill } from '../../components';
import { type ActionItem, type ActionItemStatus, getDueGroup } from '../../lib/actionItems/rules';
import { useCurrentMember } from '../../lib/api/me';
import { countDays, formatDate, formatInstant } from '../../lib/dates';
import type { TintName } from '../../theme';

const STATUS_STYLES: Record<ActionItemStatus, { tint: TintName; icon: IconName }> = {
  open: { tint: 'neutral', icon: 'ellipse-outline' },
  inProgress: { tint: 'council', icon: 'hourglass-outline' },
  done: { tint: 'success', icon: 'checkmark' },
  cancelled: { tint: 'neutral', icon: 'close' },
};

interface StatusPillProps {
  status: ActionItemStatus;
  /** Adds its date to the label. */
  finishedAt?: string | null;
}

export function StatusPill({ status, finishedAt }: StatusPillProps): ReactElement {
  const { t } = useTranslation();
  const { timeZone } = useCurrentMember();
  const name = t(`actions.status.${status}`);
  const label = finishedAt ? `${name} ${formatInstant(finishedAt, timeZone, 'shortDate')}` : name;
  return <Pill label={label} {...STATUS_STYLES[status]} />;
}

/** The due date of an unfinished item, relative to `today` when it is near. */
export function DuePill({ item, today }: { item: ActionItem; today: string }): ReactElement | null {
  const { t } = useTranslation();
  if (item.dueDate === null) return null;

  const dayCount = countDays(today, item.dueDate);
  if (dayCount < 0) {
    return (
      <Pill
        tint="danger"
        icon="alert-circle-outline"
        label={t('actions.due.overdue', { count: -dayCount })}
      />
    );
  }
  if (dayCount === 0) return <Pill tint="warning" icon="time-outline" label={t('actions.due.today')} />;
  if (getDueGroup(item, today) === 'thisWeek')
    return <Pill label={t('actions.due.soon', { count: dayCount })} />;
  const isThisYear = item.dueDate.slice(0, 4) === today.slice(0, 4);
  return (
    <Pill
      label={t('actions.due.on', { date: formatDate(item.dueDate, isThisYear ? 'shortDate' : 'date') })}
    />
  );
}
