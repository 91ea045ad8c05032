import type { Agenda } from '../../lib/api/agenda';
import type { DraftEntry } from '../../lib/api/draftEntries';
import type { QueryState } from '../../lib/api/queryState';

/** What the draft and the approved view of a meeting's minutes both receive. */
export interface MinutesProps {
  agenda: Agenda;
  entries: DraftEntry[];
  /** The query whose age or error the screen reports. */
  query: QueryState<unknown>;
  onRefresh: () => Promise<unknown>;
}
