"""The base classes and bounded field types of every request and response body."""

from datetime import UTC, date, datetime
from typing import Annotated, Any

from pydantic import AfterValidator, AwareDatetime, BaseModel, ConfigDict, EmailStr, Field, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL text cannot hold NUL.
WITHOUT_NUL = r"^[^\x00]*$"

Name = Annotated[str, StringConstraints(min_length=1, max_length=100, pattern=WITHOUT_NUL)]
Title = Annotated[str, StringConstraints(min_length=1, max_length=300, pattern=WITHOUT_NUL)]
ShortText = Annotated[str, StringConstraints(max_length=300, pattern=WITHOUT_NUL)]
LongText = Annotated[str, StringConstraints(max_length=10_000, pattern=WITHOUT_NUL)]
Email = Annotated[EmailStr, Field(max_length=254), AfterValidator(str.lower)]
Day = Annotated[date, Field(ge=date(1900, 1, 1), le=date(2200, 1, 1))]
Instant = Annotated[
    AwareDatetime, Field(ge=datetime(1900, 1, 1, tzinfo=UTC), le=datetime(2200, 1, 1, tzinfo=UTC))
]


class ApiModel(BaseModel):
    """camelCase on the wire, snake_case in Python."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        json_schema_serialization_defaults_required=True,
    )


class PatchModel(ApiModel):
    """A PATCH body. Declare each field with `build_patch_field()`; it accepts null only if its type does."""

    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)

    def apply_to(self, row: object) -> None:
        """Overwrites only the attributes that the request carried."""
        for name, value in self.get_changes().items():
            setattr(row, name, value)


def build_patch_field() -> Any:
    """Makes a field optional without making it nullable."""
    return Field(default_factory=lambda: None)


class FieldError(ApiModel):
    field: str
    message: str


class ErrorBody(ApiModel):
    error: str
    detail: str
    field_errors: list[FieldError] = Field(default_factory=list)
