from datetime import timedelta

from sqlalchemy import delete

from councilbook.auth.models import AuthorizationCode, AuthSession, EmailChallenge, IdempotencyKey
from councilbook.core.clock import get_current_time
from councilbook.core.runtime import Runtime
from councilbook.jobs.runner import PeriodicTask

# Longer than a token's lifetime, so that it covers a phone that stayed offline with an unconfirmed edit.
IDEMPOTENCY_KEY_RETENTION = timedelta(days=365)


def delete_expired_auth_rows(runtime: Runtime) -> None:
    now = get_current_time()
    with runtime.owner_sessions.begin() as session:
        for model in (AuthSession, EmailChallenge, AuthorizationCode):
            session.execute(delete(model).where(model.expires_at < now))
        session.execute(
            delete(IdempotencyKey).where(IdempotencyKey.created_at < now - IDEMPOTENCY_KEY_RETENTION)
        )


PERIODIC_TASKS = [PeriodicTask(delete_expired_auth_rows, interval_sec=600)]
