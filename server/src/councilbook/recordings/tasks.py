from councilbook.jobs.runner import JobContext, JobType, PeriodicTask
from councilbook.recordings.processing import mark_recording_failed, process_recording
from councilbook.recordings.retention import (
    DELETE_EXPIRED_AUDIO_JOB,
    DELETE_OBJECTS_JOB,
    delete_expired_audio,
)
from councilbook.recordings.service import PROCESS_RECORDING_JOB


def delete_audio_objects(context: JobContext) -> None:
    context.runtime.services.object_store.delete_objects(context.job.payload["prefix"])


JOB_TYPES = [
    JobType(PROCESS_RECORDING_JOB, process_recording, failure_handler=mark_recording_failed),
    JobType(DELETE_OBJECTS_JOB, delete_audio_objects),
    JobType(DELETE_EXPIRED_AUDIO_JOB, lambda context: delete_expired_audio(context.runtime)),
]
PERIODIC_TASKS = [PeriodicTask(delete_expired_audio, interval_sec=600)]
