"""The state machine of a calling. Its status is always the latest step that has a date."""

from datetime import date, timedelta

from councilbook.callings.models import CURRENT_STATUSES, IN_PROGRESS_STATUSES, Calling, CallingStatus
from councilbook.core.clock import get_current_time
from councilbook.core.errors import ConflictError, InvalidInputError

DATE_ATTRIBUTES = {status: f"{status.name.lower()}_at" for status in CallingStatus}
PREVIOUS_STATUSES: dict[CallingStatus, tuple[CallingStatus, ...]] = {
    CallingStatus.PROPOSED: (),
    CallingStatus.APPROVED: (CallingStatus.PROPOSED,),
    CallingStatus.EXTENDED: (CallingStatus.APPROVED,),
    CallingStatus.SUSTAINED: (CallingStatus.EXTENDED,),
    CallingStatus.SET_APART: (CallingStatus.SUSTAINED,),
    CallingStatus.RELEASED: CURRENT_STATUSES,
    CallingStatus.DECLINED: IN_PROGRESS_STATUSES,
    CallingStatus.WITHDRAWN: IN_PROGRESS_STATUSES,
}
# A phone's date can be ahead of the organization's.
CLOCK_TOLERANCE = timedelta(days=1)


def get_step_dates(calling: Calling) -> dict[CallingStatus, date]:
    """Returns the steps taken, in order."""
    dates = {status: getattr(calling, attribute) for status, attribute in DATE_ATTRIBUTES.items()}
    return {status: step_date for status, step_date in dates.items() if step_date is not None}


def validate_step_dates(calling: Calling, *, today: date) -> None:
    dates = list(get_step_dates(calling).values())
    if dates != sorted(dates):
        raise InvalidInputError("A step is dated before the previous step", code="step_dates_unordered")
    if dates[-1] > today + CLOCK_TOLERANCE:
        raise InvalidInputError(f"The step date {dates[-1]} is in the future", code="step_date_in_future")


def update_status(calling: Calling) -> None:
    calling.status = list(get_step_dates(calling))[-1]
    calling.changed_at = get_current_time()


def take_step(calling: Calling, status: CallingStatus, step_date: date) -> None:
    """Does nothing if the step was already taken, as when two leaders record the same event."""
    if status in get_step_dates(calling):
        return
    if calling.status not in PREVIOUS_STATUSES[status]:
        raise ConflictError(f"Status {status} cannot follow {calling.status}", code="calling_changed")
    setattr(calling, DATE_ATTRIBUTES[status], step_date)
    update_status(calling)


def undo_step(calling: Calling, status: CallingStatus) -> None:
    if calling.status != status:
        raise ConflictError(f"The latest step is {calling.status}, not {status}", code="calling_changed")
    if len(get_step_dates(calling)) == 1:
        raise ConflictError(f"{status} is the calling's only step", code="no_earlier_step")
    setattr(calling, DATE_ATTRIBUTES[status], None)
    if status == CallingStatus.SUSTAINED:
        calling.sustained_meeting_id = None
    if status == CallingStatus.RELEASED:
        calling.released_meeting_id = None
    update_status(calling)
