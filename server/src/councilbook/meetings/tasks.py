from councilbook.jobs.runner import PeriodicTask

PERIODIC_TASKS: list[PeriodicTask] = []
