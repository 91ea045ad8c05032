"""The page behind links in mail. Mail clients do not make `councilbook://` URLs tappable."""

from typing import Annotated

from fastapi import APIRouter, Path
from fastapi.responses import HTMLResponse

from councilbook.core.settings import APP_URL_PREFIX
from councilbook.http.dependencies import AppRuntime
from councilbook.http.pages import render_page

router = APIRouter(include_in_schema=False)


@router.get("/open/{app_path:path}")
def show_app_link(
    runtime: AppRuntime, app_path: Annotated[str, Path(pattern=r"^[\w/-]*$", max_length=200)]
) -> HTMLResponse:
    return render_page(runtime, "open_app.html", app_url=APP_URL_PREFIX + app_path)
