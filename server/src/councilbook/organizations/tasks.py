from councilbook.jobs.runner import JobType

JOB_TYPES: list[JobType] = []
