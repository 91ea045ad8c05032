"""The per-process objects that requests and jobs share."""

from dataclasses import dataclass, field

from celery import Celery
from jinja2 import Environment
from sqlalchemy.orm import sessionmaker

from councilbook.core.database import create_database_engine
from councilbook.core.mailer import Mailer, SmtpMailer
from councilbook.core.object_store import ObjectStore, S3ObjectStore
from councilbook.core.rate_limiter import REDIS_TIMEOUT_SEC, RateLimiter
from councilbook.core.settings import APP_URL_PREFIX, ProductionSettings, Settings
from councilbook.core.templates import create_templates


@dataclass(frozen=True)
class Services:
    """What an entry point hands in."""

    mailer: Mailer
    object_store: ObjectStore
    templates: Environment = field(default_factory=create_templates)
    redirect_uris: tuple[str, ...] = (f"{APP_URL_PREFIX}auth",)


def create_production_services(settings: ProductionSettings) -> Services:
    return Services(mailer=SmtpMailer(settings), object_store=S3ObjectStore(settings))


class Runtime:
    def __init__(self, settings: Settings, services: Services) -> None:
        self.settings = settings
        self.services = services
        self.rate_limiter = RateLimiter(settings)
        self.celery = _create_celery(settings)
        self.engine = create_database_engine(settings.database_url, pool_size=settings.database_pool_size)
        # These sessions act as the table owner and bypass row-level security. A member's request
        # gets a restricted one from `councilbook.auth.dependencies`.
        self.owner_sessions = sessionmaker(self.engine, expire_on_commit=False, info={"celery": self.celery})


def _create_celery(settings: Settings) -> Celery:
    celery = Celery("councilbook", broker=settings.redis_url, set_as_current=False)
    celery.conf.update(
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_key_prefix}:",
            "socket_connect_timeout": REDIS_TIMEOUT_SEC,
        },
        broker_connection_max_retries=None,
        task_default_queue="default",
        task_ignore_result=True,
        task_publish_retry=False,
        worker_prefetch_multiplier=1,
    )
    return celery
