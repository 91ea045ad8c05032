import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type IconName, Pill } from '../../components';
import type { MeetingStatus } from '../../lib/api/meetings';
import type { TintName } from '../../theme';

/** A scheduled meeting, the usual case, has no pill. */
type PillStatus = Exclude<MeetingStatus, 'scheduled'> | 'neverStarted';

const STATUS_STYLES: Record<PillStatus, { tint: TintName; icon: IconName }> = {
  draft: { tint: 'neutral', icon: 'create-outline' },
  live: { tint: 'success', icon: 'radio-outline' },
  processing: { tint: 'warning', icon: 'hourglass-outline' },
  review: { tint: 'warning', icon: 'document-text-outline' },
  approved: { tint: 'success', icon: 'checkmark' },
  cancelled: { tint: 'danger', icon: 'close' },
  neverStarted: { tint: 'neutral', icon: 'remove' },
};

export function MeetingStatusPill({ status }: { status: PillStatus }): ReactElement {
  const { t } = useTranslation();
  return <Pill label={t(`meetings.status.${status}`)} {...STATUS_STYLES[status]} />;
}
