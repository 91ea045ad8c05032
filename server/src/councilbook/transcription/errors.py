"""Exceptions that the package raises."""


class UnsupportedAudioError(Exception):
    """The file is not ADTS, MP4 or WebM, or has no decodable audio. A retry cannot succeed."""


class ModelNotDownloadedError(Exception):
    """The model directory lacks a model that the call needs."""


class ModelDownloadError(Exception):
    """A model's package could not be fetched, or its checksum differs from the pinned one."""
