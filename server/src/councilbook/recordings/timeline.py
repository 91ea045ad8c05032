"""Maps clock times to positions in a recording's joined audio, which omits the pauses."""

from bisect import bisect_right
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta

from councilbook.agenda.models import AgendaItem
from councilbook.recordings.models import AudioChunk

# A mark is tapped after the words that it refers to, and sometimes after Pause or Stop.
MARK_TOLERANCE = timedelta(seconds=20)


@dataclass(frozen=True)
class AgendaChange:
    """`item` is current from `start_sec` to the next change. None means that no item is."""

    start_sec: float
    item: AgendaItem | None


@dataclass(frozen=True)
class _Visit:
    item: AgendaItem
    started_at: datetime
    ended_at: datetime | None


@dataclass(frozen=True)
class _Interval:
    started_at: datetime
    ended_at: datetime
    start_sec: float

    def get_position_sec(self, instant: datetime) -> float:
        return self.start_sec + (min(instant, self.ended_at) - self.started_at).total_seconds()


class Timeline:
    def __init__(self, chunks: Sequence[AudioChunk], items: Sequence[AgendaItem]) -> None:
        self._intervals: list[_Interval] = []
        start_sec = 0.0
        for chunk in chunks:
            if chunk.duration_sec > 0:
                ended_at = chunk.started_at + timedelta(seconds=chunk.duration_sec)
                self._intervals.append(_Interval(chunk.started_at, ended_at, start_sec))
                start_sec += chunk.duration_sec
        self.agenda_changes = self._list_agenda_changes(items)

    def find_mark_position_sec(self, marked_at: datetime) -> float | None:
        """Returns None when nothing was being recorded at or just before `marked_at`."""
        for interval in reversed(self._intervals):
            if interval.started_at <= marked_at <= interval.ended_at + MARK_TOLERANCE:
                return interval.get_position_sec(marked_at)
        return None

    def find_agenda_item(self, position_sec: float) -> AgendaItem | None:
        index = bisect_right(self.agenda_changes, position_sec, key=lambda change: change.start_sec)
        return self.agenda_changes[index - 1].item if index else None

    def _list_agenda_changes(self, items: Sequence[AgendaItem]) -> list[AgendaChange]:
        visits = _list_visits(items)
        boundaries = _list_boundaries(visits)
        changes: list[AgendaChange] = []
        for interval in self._intervals:
            inner_boundaries = [at for at in boundaries if interval.started_at < at < interval.ended_at]
            for instant in [interval.started_at, *inner_boundaries]:
                visit = _find_current_visit(visits, instant)
                item = visit.item if visit else None
                if not changes or changes[-1].item is not item:
                    changes.append(AgendaChange(interval.get_position_sec(instant), item))
        return changes


def _list_visits(items: Sequence[AgendaItem]) -> list[_Visit]:
    """An item stores only its first start and last end, so a revisit that they hide is estimated."""
    visits = [_Visit(item, item.started_at, item.ended_at) for item in items if item.started_at]
    return visits + [revisit for visit in visits if (revisit := _estimate_revisit(visit, visits))]


def _estimate_revisit(visit: _Visit, visits: Sequence[_Visit]) -> _Visit | None:
    """Detects the order A, B, A, B, where A ends within B's times. A's `elapsed_sec` gives the start."""
    ended_at = visit.ended_at
    later_visits = [other for other in visits if ended_at and visit.started_at < other.started_at < ended_at]
    if ended_at is None or _find_current_visit(later_visits, ended_at) is None:
        return None
    first_duration = min(other.started_at for other in later_visits) - visit.started_at
    started_at = ended_at - (timedelta(seconds=visit.item.elapsed_sec) - first_duration)
    previous_boundary = max(at for at in _list_boundaries(visits) if at < ended_at)
    return _Visit(visit.item, started_at, ended_at) if previous_boundary <= started_at < ended_at else None


def _list_boundaries(visits: Sequence[_Visit]) -> list[datetime]:
    return sorted({instant for visit in visits for instant in (visit.started_at, visit.ended_at) if instant})


def _find_current_visit(visits: Sequence[_Visit], instant: datetime) -> _Visit | None:
    """A revisited item's times enclose those of later items, so the latest start wins."""
    open_visits = [
        visit
        for visit in visits
        if visit.started_at <= instant and (visit.ended_at is None or instant < visit.ended_at)
    ]
    return max(reversed(open_visits), key=lambda visit: visit.started_at, default=None)
