from collections.abc import Iterator

import pytest
from threadpoolctl import threadpool_limits


@pytest.fixture(autouse=True)
def limit_blas_threads() -> Iterator[None]:
    """Match the pipeline's setting: a BLAS thread pool is slow on these small matrices."""
    with threadpool_limits(limits=1):
        yield
