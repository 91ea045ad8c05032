from functools import partialmethod


class ApiUser:
    """Sends requests with one member's token."""

    def __init__(self, client, member, token):
        self.client = client
        self.member = member
        self.token = token

    def request(self, method, url, headers=None, **options):
        headers = {"Authorization": f"Bearer {self.token}", **(headers or {})}
        return self.client.request(method, url, headers=headers, **options)

    get = partialmethod(request, "GET")
    post = partialmethod(request, "POST")
    put = partialmethod(request, "PUT")
    patch = partialmethod(request, "PATCH")
    delete = partialmethod(request, "DELETE")


def get_error(response):
    """Returns `(status_code, error code)`."""
    return response.status_code, response.json().get("error")
