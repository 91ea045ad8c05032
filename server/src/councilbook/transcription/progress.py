"""Rate-limited progress reports across the pipeline's phases."""

import time
from collections import deque
from collections.abc import Callable, Iterator, Sequence
from concurrent.futures import Executor, Future, wait
from typing import TypeVar

from councilbook.transcription.types import Checkpoint, ProgressCallback

MIN_REPORT_INTERVAL_SEC = 1.0
POLL_INTERVAL_SEC = 1.0
MAX_PENDING_TASKS = 64

Item = TypeVar("Item")
Result = TypeVar("Result")


class ProgressReporter:
    """Reports a fraction that never decreases and never falls below `initial_fraction`."""

    def __init__(
        self,
        on_progress: ProgressCallback | None,
        get_checkpoint: Callable[[], Checkpoint],
        initial_fraction: float,
    ) -> None:
        self._on_progress = on_progress
        self._get_checkpoint = get_checkpoint
        self._fraction = initial_fraction
        self._phase_start = 0.0
        self._phase_end = 0.0
        self._last_report_time: float | None = None

    def start_phase(self, start_fraction: float, end_fraction: float) -> None:
        """Map the following reports to the given range of the overall fraction."""
        self._phase_start = start_fraction
        self._phase_end = end_fraction

    def report_progress(self, phase_fraction: float) -> None:
        """Invoke the callback, unless it returned less than `MIN_REPORT_INTERVAL_SEC` ago."""
        if self._on_progress is None:
            return
        last_time = self._last_report_time
        if last_time is not None and time.monotonic() - last_time < MIN_REPORT_INTERVAL_SEC:
            return
        fraction = self._phase_start + (self._phase_end - self._phase_start) * phase_fraction
        self._fraction = max(self._fraction, fraction)
        self._on_progress(self._fraction, self._get_checkpoint())
        self._last_report_time = time.monotonic()


def map_with_progress(
    executor: Executor, function: Callable[[Item], Result], items: Sequence[Item], reporter: ProgressReporter
) -> Iterator[Result]:
    """Yield `function(item)` in order. Reports continue while a slow item runs, as a heartbeat."""
    pending: deque[Future[Result]] = deque()
    for index in range(len(items)):
        for item in items[index + len(pending) : index + MAX_PENDING_TASKS]:
            pending.append(executor.submit(function, item))
        future = pending.popleft()
        reporter.report_progress(index / len(items))
        while not wait([future], timeout=POLL_INTERVAL_SEC).done:
            reporter.report_progress(index / len(items))
        yield future.result()
