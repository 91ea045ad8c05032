"""HTML responses for the pages that open in a browser."""

from fastapi.responses import HTMLResponse

from councilbook.core.runtime import Runtime

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'none'; style-src 'self'; img-src 'self'; frame-ancestors 'none'",
    "Referrer-Policy": "no-referrer",
}


def render_page(
    runtime: Runtime, template_name: str, *, status_code: int = 200, **values: object
) -> HTMLResponse:
    html = runtime.services.templates.get_template(template_name).render(values)
    return HTMLResponse(html, status_code, PAGE_HEADERS)
