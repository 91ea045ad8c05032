"""HTML pages and mail bodies. HTML templates escape every value."""

from jinja2 import BaseLoader, Environment, PackageLoader, StrictUndefined, select_autoescape


def create_templates(loader: BaseLoader | None = None) -> Environment:
    return Environment(
        loader=loader or PackageLoader("councilbook"),
        autoescape=select_autoescape(),
        undefined=StrictUndefined,
    )
