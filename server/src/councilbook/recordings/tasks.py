from councilbook.jobs.runner import JobType, PeriodicTask

JOB_TYPES: list[JobType] = []
PERIODIC_TASKS: list[PeriodicTask] = []
