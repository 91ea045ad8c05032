"""Logistic regression weights, stored as plain NumPy arrays."""

from collections.abc import Iterable, Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_matrix

Scores = NDArray[np.float64]
FeatureRow = Mapping[str, float]


def build_matrix(rows: Iterable[FeatureRow], column_by_feature: Mapping[str, int]) -> csr_matrix:
    """Return `rows` as a sparse matrix, without the features that `column_by_feature` lacks."""
    values: list[float] = []
    columns: list[int] = []
    row_starts = [0]
    for row in rows:
        for feature, value in row.items():
            if (column := column_by_feature.get(feature)) is not None:
                columns.append(column)
                values.append(value)
        row_starts.append(len(columns))
    return csr_matrix(
        (values, columns, row_starts), (len(row_starts) - 1, len(column_by_feature)), dtype=float
    )


@dataclass(frozen=True)
class LinearModel:
    """`weights` has a row for each feature and a column for each output. Predictions are log-odds."""

    feature_names: Sequence[str]
    output_names: Sequence[str]
    weights: Scores
    intercepts: Scores

    @cached_property
    def _column_by_feature(self) -> dict[str, int]:
        return {name: column for column, name in enumerate(self.feature_names)}

    def predict_rows(self, rows: Iterable[FeatureRow]) -> dict[str, Scores]:
        return self._predict(build_matrix(rows, self._column_by_feature))

    def predict_columns(self, columns: Mapping[str, Scores]) -> dict[str, Scores]:
        return self._predict(np.column_stack([columns[name] for name in self.feature_names]))

    def _predict(self, matrix: Scores | csr_matrix) -> dict[str, Scores]:
        return dict(zip(self.output_names, (matrix @ self.weights + self.intercepts).T, strict=True))

    def save(self, path: Path) -> None:
        np.savez_compressed(
            path,
            feature_names=np.array(self.feature_names),
            output_names=np.array(self.output_names),
            weights=self.weights.astype(np.float16),
            intercepts=self.intercepts.astype(np.float32),
        )

    @classmethod
    def load(cls, path: Path) -> Self:
        with np.load(path, allow_pickle=False) as arrays:
            return cls(
                feature_names=arrays["feature_names"].tolist(),
                output_names=arrays["output_names"].tolist(),
                weights=arrays["weights"].astype(np.float64),
                intercepts=arrays["intercepts"].astype(np.float64),
            )
