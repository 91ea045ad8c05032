import type { Schemas } from '../api/endpoints';

export type Calling = Schemas['CallingRead'];
export type CallingStatus = Schemas['CallingStatus'];
export type StepDateField = `${CallingStatus}At`;

export const IN_PROGRESS_STATUSES = ['proposed', 'approved', 'extended'] as const;
export const MAIN_STATUSES = [...IN_PROGRESS_STATUSES, 'sustained', 'setApart'] as const;
const ALL_STATUSES = [...MAIN_STATUSES, 'released', 'declined', 'withdrawn'] as const;

type NextStatus = 'approved' | 'extended' | 'sustained' | 'setApart';

const NEXT_STATUSES: Partial<Record<CallingStatus, NextStatus>> = {
  proposed: 'approved',
  approved: 'extended',
  extended: 'sustained',
  sustained: 'setApart',
};

export interface TakenStep {
  status: CallingStatus;
  date: string;
}

export function isInProgress({ status }: Calling): boolean {
  return IN_PROGRESS_STATUSES.some((candidate) => candidate === status);
}

export function isCurrent({ status }: Calling): boolean {
  return status === 'sustained' || status === 'setApart';
}

/** Returns the steps that have a date, in order. The last one is the calling's status. */
export function listTakenSteps(dates: Partial<Record<StepDateField, string | null>>): TakenStep[] {
  return ALL_STATUSES.flatMap((status) => {
    const date = dates[`${status}At`];
    return date ? [{ status, date }] : [];
  });
}

export function getLatestDate(calling: Calling): string {
  return listTakenSteps(calling).at(-1)?.date ?? '';
}

/** Returns the step that follows on the way to Set apart, if any. */
export function getNextStatus({ status }: Calling): NextStatus | undefined {
  return NEXT_STATUSES[status];
}

/** Sets or clears one step's date, and derives the status as the server does. */
export function setStepDate(calling: Calling, status: CallingStatus, date: string | null): Calling {
  const changed = { ...calling, [`${status}At`]: date };
  return { ...changed, status: listTakenSteps(changed).at(-1)?.status ?? calling.status };
}

/** Returns the first step that is dated in the future or before the previous step. */
export function findInvalidStep(
  steps: readonly TakenStep[],
  today: string,
): { status: CallingStatus; code: 'step_date_in_future' | 'step_dates_unordered' } | undefined {
  for (const [index, { status, date }] of steps.entries()) {
    if (date > today) return { status, code: 'step_date_in_future' };
    if (date < (steps[index - 1]?.date ?? '')) return { status, code: 'step_dates_unordered' };
  }
  return undefined;
}
