from typing import Any

from flask.json.provider import JSONProvider
from pydantic_core import from_json, to_json


class PydanticJsonProvider(JSONProvider):
    """Faster than `json`, and raises ValueError instead of RecursionError on deep nesting."""

    def dumps(self, obj: Any, **kwargs: Any) -> str:
        return to_json(obj).decode()

    def loads(self, s: str | bytes, **kwargs: Any) -> Any:
        return from_json(s, allow_inf_nan=False)
