"""Assignment of windows of speech to speakers.

Spectral clustering deliberately finds too many clusters. Those with the same voice are then merged,
so the attendance only bounds the speaker count, and a Viterbi pass removes implausibly short turns.
"""

from collections.abc import Sequence

import numpy as np
from numpy.typing import NDArray
from scipy import linalg
from scipy.cluster.hierarchy import fcluster, linkage

from councilbook.transcription.sample_file import FloatArray
from councilbook.transcription.types import SAMPLE_RATE, Span

Labels = NDArray[np.intp]

MAX_SPEAKER_COUNT = 20
MAX_CLUSTERED_WINDOWS = 1500  # The affinity matrix is quadratic in this.
MIN_CLUSTERED_WINDOW_SIZE = int(0.9 * SAMPLE_RATE)  # Shorter windows are labelled but not clustered.
WINDOWS_PER_INITIAL_CLUSTER = 10
MIN_WINDOWS_PER_SPEAKER = 4
NEIGHBOR_FRACTION = 0.1
NEIGHBOR_COUNT_RANGE = (5, 30)
SAME_VOICE_SIMILARITY = 0.92
# Divided by the square root of the smaller cluster's size: a few windows of one voice can differ by chance.
SMALL_CLUSTER_TOLERANCE = 0.17

WHITENING_REGULARIZATION = 10
PAUSE_SIZE = int(0.4 * SAMPLE_RATE)
SPEAKER_CHANGE_PENALTY = 0.2  # In cosine similarity; halved after a pause.
REFINEMENT_COUNT = 3


def cluster_speakers(windows: Sequence[Span], embeddings: FloatArray, speaker_count: int | None) -> Labels:
    """Return a speaker index for each of the chronological `windows`, with at most `speaker_count` values."""
    max_speaker_count = min(speaker_count or MAX_SPEAKER_COUNT, MAX_SPEAKER_COUNT)
    starts = np.array([window.start for window in windows])
    ends = np.array([window.end for window in windows])
    subset = np.flatnonzero(ends - starts >= MIN_CLUSTERED_WINDOW_SIZE)
    subset = subset[:: len(subset) // MAX_CLUSTERED_WINDOWS + 1]
    if max_speaker_count == 1 or len(subset) < 2 * MIN_WINDOWS_PER_SPEAKER:
        return np.zeros(len(windows), dtype=np.intp)

    features = _whiten_embeddings(embeddings, starts, ends)
    cluster_count = min(max_speaker_count + 2, len(subset) // WINDOWS_PER_INITIAL_CLUSTER + 2)
    subset_labels = _cluster_spectrally(features[subset], cluster_count)
    is_disjoint = (starts[subset, None] >= ends[subset]) | (ends[subset, None] <= starts[subset])
    clusters = _merge_clusters(subset_labels, embeddings[subset], is_disjoint, max_speaker_count)

    centroids = np.array([features[subset[cluster]].sum(axis=0) for cluster in clusters])
    weights = ((ends - starts) / np.max(ends - starts)).astype(np.float32)[:, None]
    follows_pause = starts - np.roll(ends, 1) >= PAUSE_SIZE
    penalties = np.where(follows_pause, SPEAKER_CHANGE_PENALTY / 2, SPEAKER_CHANGE_PENALTY)
    for _ in range(REFINEMENT_COUNT):
        labels = _find_best_path(weights * (features @ _normalize_rows(centroids).T), penalties)
        centroids = np.array([(labels == label) * weights[:, 0] @ features for label in np.unique(labels)])
    return labels


def _normalize_rows(rows: FloatArray) -> FloatArray:
    return np.asarray(rows / np.maximum(np.linalg.norm(rows, axis=1, keepdims=True), 1e-9))


def _whiten_embeddings(
    embeddings: FloatArray, starts: NDArray[np.intp], ends: NDArray[np.intp]
) -> FloatArray:
    """Shrink the directions in which one speaker's embeddings vary with the words spoken.

    Adjacent windows mostly share a speaker, so their differences sample that variation without labels.
    """
    centered = embeddings - embeddings.mean(axis=0)
    is_long = ends - starts >= MIN_CLUSTERED_WINDOW_SIZE
    successors = np.minimum(np.searchsorted(starts, ends - PAUSE_SIZE // 2), len(starts) - 1)
    is_pair = is_long & is_long[successors] & (np.abs(starts[successors] - ends) < 1.5 * PAUSE_SIZE)
    if is_pair.sum() < MIN_WINDOWS_PER_SPEAKER:
        return _normalize_rows(centered)
    differences = embeddings[is_pair] - embeddings[successors[is_pair]]
    distances = np.linalg.norm(differences, axis=1)
    differences = differences[distances <= np.quantile(distances, 0.8)]  # The rest include speaker changes.
    variances, directions = np.linalg.eigh(differences.T @ differences)
    scales = np.sqrt(variances + WHITENING_REGULARIZATION * variances.mean() + 1e-6)
    return _normalize_rows(centered @ (directions / scales))


def _cluster_spectrally(features: FloatArray, cluster_count: int) -> Labels:
    row_count = len(features)
    neighbor_count = int(np.clip(NEIGHBOR_FRACTION * row_count, *NEIGHBOR_COUNT_RANGE))
    similarity = features @ features.T
    is_neighbor = similarity >= np.sort(similarity, axis=1)[:, -neighbor_count, None]
    affinity = is_neighbor.astype(np.float32) + is_neighbor.T
    scales = affinity.sum(axis=1) ** -0.5
    _, eigenvectors = linalg.eigh(
        affinity * scales * scales[:, None], subset_by_index=(row_count - cluster_count, row_count - 1)
    )
    return np.asarray(fcluster(linkage(_normalize_rows(eigenvectors), "ward"), cluster_count, "maxclust"))


def _merge_clusters(
    labels: Labels, embeddings: FloatArray, is_disjoint: NDArray[np.bool_], max_speaker_count: int
) -> list[Labels]:
    """Return each speaker's row indices, after merging until the voices are distinct and few enough."""
    # Overlapping windows share audio, which would inflate their similarity.
    similarity = (embeddings @ embeddings.T) * is_disjoint
    clusters = [np.flatnonzero(labels == label) for label in np.unique(labels)]
    clusters = [cluster for cluster in clusters if len(cluster) >= MIN_WINDOWS_PER_SPEAKER]
    while len(clusters) > 1:
        membership = np.array([np.isin(np.arange(len(labels)), cluster) for cluster in clusters], np.float32)
        mean_similarity = (membership @ similarity @ membership.T) / (membership @ is_disjoint @ membership.T)
        # Between-cluster over within-cluster similarity is 1 for one voice, whatever the cluster sizes.
        within = np.sqrt(np.diag(mean_similarity))
        tolerances = SMALL_CLUSTER_TOLERANCE / np.sqrt(membership.sum(axis=1))
        tolerance = np.maximum(tolerances, tolerances[:, None])
        voice_similarity = np.triu(mean_similarity / within / within[:, None] + tolerance, 1)
        if voice_similarity.max() < SAME_VOICE_SIMILARITY and len(clusters) <= max_speaker_count:
            break
        first, second = divmod(int(voice_similarity.argmax()), len(clusters))
        clusters[first] = np.concatenate([clusters[first], clusters.pop(second)])
    return clusters or [np.arange(len(labels))]


def _find_best_path(scores: FloatArray, change_penalties: FloatArray) -> Labels:
    """Viterbi: choose one column per row to maximize the scores less a penalty for each change."""
    totals = np.zeros(scores.shape[1])
    predecessors = np.empty(scores.shape, dtype=np.intp)
    for index, (row, penalty) in enumerate(zip(scores, change_penalties, strict=True)):
        total_after_change = totals.max() - penalty
        predecessors[index] = np.where(totals >= total_after_change, np.arange(len(row)), totals.argmax())
        totals = np.maximum(totals, total_after_change) + row
    labels = np.empty(len(scores), dtype=np.intp)
    labels[-1] = totals.argmax()
    for index in range(len(scores) - 1, 0, -1):
        labels[index - 1] = predecessors[index, labels[index]]
    return labels
