"""Assignment of speaker embeddings to speakers."""

import numpy as np
from numpy.typing import NDArray
from scipy.cluster.hierarchy import fcluster, linkage

from councilbook.transcription.sample_file import FloatArray

MAX_SPEAKER_COUNT = 20
MAX_CLUSTERED_WINDOWS = 1500
SAME_SPEAKER_SIMILARITY = 0.9


def cluster_speakers(embeddings: FloatArray, speaker_count: int | None) -> NDArray[np.intp]:
    """Return a speaker index for each row of `embeddings`, using at most `speaker_count` speakers."""
    subset = embeddings[:: len(embeddings) // MAX_CLUSTERED_WINDOWS + 1]
    max_count = min(speaker_count or MAX_SPEAKER_COUNT, len(subset) // 5)
    tree = linkage(subset, "ward") if max_count > 1 else None
    for count in range(max_count, 1, -1):
        labels = fcluster(tree, count, "maxclust")
        centroids = np.array([subset[labels == label].mean(axis=0) for label in np.unique(labels)])
        centroids /= np.linalg.norm(centroids, axis=1, keepdims=True)
        if np.triu(centroids @ centroids.T, 1).max() < SAME_SPEAKER_SIMILARITY:
            return np.asarray(np.argmax(embeddings @ centroids.T, axis=1))
    return np.zeros(len(embeddings), dtype=np.intp)
