from councilbook.jobs.runner import JobContext, JobType, PeriodicTask
from councilbook.recordings.retention import (
    DELETE_EXPIRED_AUDIO_JOB,
    DELETE_OBJECTS_JOB,
    delete_expired_audio,
)


def delete_audio_objects(context: JobContext) -> None:
    context.runtime.services.object_store.delete_objects(context.job.payload["prefix"])


JOB_TYPES = [
    JobType(DELETE_OBJECTS_JOB, delete_audio_objects),
    JobType(DELETE_EXPIRED_AUDIO_JOB, lambda context: delete_expired_audio(context.runtime)),
]
PERIODIC_TASKS = [PeriodicTask(delete_expired_audio, interval_sec=600)]
