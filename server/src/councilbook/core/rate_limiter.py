"""Rate limits counted in Redis, so that every API process shares them."""

import hashlib

from limits import parse
from limits.errors import StorageError
from limits.storage import RedisStorage
from limits.strategies import MovingWindowRateLimiter

from councilbook.core.errors import RateLimitedError, UnavailableError
from councilbook.core.settings import Settings

REDIS_TIMEOUT_SEC = 2


class RateLimiter:
    def __init__(self, settings: Settings) -> None:
        self._storage = RedisStorage(
            settings.redis_url,
            key_prefix=f"{settings.redis_key_prefix}:limits",
            wrap_exceptions=True,
            socket_timeout=REDIS_TIMEOUT_SEC,
            socket_connect_timeout=REDIS_TIMEOUT_SEC,
        )
        self._strategy = MovingWindowRateLimiter(self._storage)

    def count_attempt(self, action: str, *, subject: str, limit: str) -> None:
        """Raises `RateLimitedError` once `subject` exceeds `limit` (such as "5/hour") for `action`."""
        subject_digest = hashlib.sha256(subject.encode()).hexdigest()
        try:
            is_allowed = self._strategy.hit(parse(limit), action, subject_digest)
        except StorageError as error:
            raise UnavailableError("Redis is unreachable") from error
        if not is_allowed:
            raise RateLimitedError(f"{action} is limited to {limit}")

    def is_reachable(self) -> bool:
        return self._storage.check()
