"""Building blocks of request and response schemas."""

from pydantic import BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# Excludes control characters. PostgreSQL cannot store NUL, and names occupy one line.
SINGLE_LINE_PATTERN = r"^[^\x00-\x1f\x7f]*$"


class ApiModel(BaseModel):
    """Fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )
