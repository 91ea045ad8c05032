"""Development defaults, and the stand-ins that replace the object store and SMTP."""

from pathlib import Path

from jinja2 import ChoiceLoader, FileSystemLoader, PackageLoader, PrefixLoader
from pydantic import SecretStr

from councilbook.core.runtime import Services
from councilbook.core.settings import APP_URL_PREFIX, Settings
from councilbook.core.templates import create_templates
from councilbook.transcription import ModelName
from dev.directory_store import DirectoryObjectStore
from dev.outbox import OutboxMailer
from dev.sample_data.people import SAMPLE_PEOPLE, get_sample_email


class DevSettings(Settings):
    database_url: str = "postgresql://localhost/councilbook_dev"
    redis_url: str = "redis://localhost:6379"
    redis_key_prefix: str = "councilbook_dev"
    public_url: str = "http://localhost:8000"
    token_secret: SecretStr = SecretStr("development-only-token-secret-0000000000")
    speech_model: ModelName = "tiny"
    preview_url: str = "http://localhost:8081"
    data_directory: Path = Path(__file__).parents[2] / ".data" / "dev"


def create_dev_services(settings: DevSettings) -> Services:
    package_loader = PackageLoader("councilbook")
    dev_loader = FileSystemLoader(Path(__file__).parent / "templates")
    templates = create_templates(
        ChoiceLoader([dev_loader, package_loader, PrefixLoader({"base": package_loader})])
    )
    templates.globals["test_logins"] = [
        {"email": get_sample_email(person.key), "label": f"{person.name}, {person.description}"}
        for person in SAMPLE_PEOPLE
    ]
    return Services(
        mailer=OutboxMailer(settings.data_directory / "outbox"),
        object_store=DirectoryObjectStore(settings.data_directory / "objects", settings),
        templates=templates,
        redirect_uris=(f"{APP_URL_PREFIX}auth", f"{settings.preview_url}/auth"),
    )
