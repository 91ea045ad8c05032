"""The steps of the sign-in flow."""

import re

from authlib.oauth2.rfc7636 import create_s256_code_challenge

EMAIL = "dana@example.org"
CODE_VERIFIER = "v" * 43
AUTHORIZATION = {
    "client_id": "councilbook-app",
    "response_type": "code",
    "redirect_uri": "councilbook://auth",
    "state": "state-1",
    "code_challenge": create_s256_code_challenge(CODE_VERIFIER),
    "code_challenge_method": "S256",
}


def submit_email(client, email=EMAIL):
    return client.post("/auth/authorize", params=AUTHORIZATION, data={"email": email})


def submit_code(client, code_page, code):
    challenge_id = re.search(r'name="challenge_id" value="(.+?)"', code_page.text)[1]
    return client.post(
        "/auth/verify", params=AUTHORIZATION, data={"challenge_id": challenge_id, "code": code}
    )


def exchange_code(client, code, code_verifier=CODE_VERIFIER):
    form = {
        "grant_type": "authorization_code",
        "client_id": "councilbook-app",
        "redirect_uri": "councilbook://auth",
        "code": code,
        "code_verifier": code_verifier,
    }
    return client.post("/auth/session", data=form)
