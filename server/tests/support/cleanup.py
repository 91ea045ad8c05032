import redis
from sqlalchemy import text


def delete_all_rows(runtime):
    """Every other table cascades from these."""
    with runtime.engine.begin() as connection:
        for table_name in ("organizations", "accounts", "email_challenges", "jobs"):
            connection.execute(text(f"DELETE FROM {table_name}"))


def delete_redis_keys(settings):
    with redis.Redis.from_url(settings.redis_url) as client:
        for key in client.scan_iter(f"{settings.redis_key_prefix}:*", count=1000):
            client.delete(key)
