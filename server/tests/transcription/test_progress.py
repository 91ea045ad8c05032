import threading
from concurrent.futures import ThreadPoolExecutor

import pytest

from councilbook.transcription import progress
from councilbook.transcription.progress import ProgressReporter, map_with_progress


def test_reports_in_quick_succession_are_dropped() -> None:
    fractions: list[float] = []
    reporter = ProgressReporter(lambda fraction, _: fractions.append(fraction), dict, 0)

    for _ in range(100):
        reporter.report_progress(0)

    assert len(fractions) == 1


def test_fraction_does_not_fall_below_the_resumed_fraction() -> None:
    fractions: list[float] = []
    reporter = ProgressReporter(lambda fraction, _: fractions.append(fraction), dict, 0.6)

    reporter.report_progress(0)

    assert fractions == [0.6]


def test_reports_continue_while_an_item_runs(monkeypatch: pytest.MonkeyPatch) -> None:
    monkeypatch.setattr(progress, "MIN_REPORT_INTERVAL_SEC", 0)
    monkeypatch.setattr(progress, "POLL_INTERVAL_SEC", 0.01)
    reports = threading.Semaphore(0)
    reporter = ProgressReporter(lambda *_: reports.release(), dict, 0)

    def wait_for_reports(report_count: int) -> bool:
        return all(reports.acquire(timeout=5) for _ in range(report_count))

    with ThreadPoolExecutor(1) as executor:
        assert list(map_with_progress(executor, wait_for_reports, [3], reporter)) == [True]


def test_results_keep_the_order_of_the_items() -> None:
    items = range(3 * progress.MAX_PENDING_TASKS)

    with ThreadPoolExecutor(4) as executor:
        results = list(map_with_progress(executor, str, items, ProgressReporter(None, dict, 0)))

    assert results == [str(item) for item in items]
