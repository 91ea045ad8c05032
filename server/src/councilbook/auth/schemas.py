"""OAuth 2.0 bodies, whose field names RFC 6749 fixes in snake_case."""

from pydantic import BaseModel, Field


class TokenRequest(BaseModel):
    grant_type: str = Field(max_length=50)
    client_id: str = Field(max_length=50)
    code: str = Field(max_length=100)
    code_verifier: str = Field(max_length=128)
    redirect_uri: str = Field(max_length=200)


class TokenResponse(BaseModel):
    access_token: str
    token_type: str
    expires_in: int
