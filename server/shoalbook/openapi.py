"""Generates openapi.json: `python -m shoalbook.openapi`, with `--check` to only compare."""

import json
import re
from pathlib import Path
from typing import Any

import click
from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from shoalbook.app import create_api
from shoalbook.errors import ErrorResponse

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

# APIFlask names a nested model `Parent.Child`, once for each parent.
NESTED_SCHEMA_REFERENCE = re.compile(r"(#/components/schemas/)\w+\.")

PATH_PARAMETER = re.compile(r"(?<={)\w+")

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorResponse"}}},
}


def flatten_schema_names(spec: dict[str, Any]) -> dict[str, Any]:
    flattened: dict[str, Any] = json.loads(NESTED_SCHEMA_REFERENCE.sub(r"\1", json.dumps(spec)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        schema.pop("$defs", None)
        name = qualified_name.rpartition(".")[2]
        if schemas.setdefault(name, schema) != schema:
            raise ValueError(f"two different schemas are named {name}")
    flattened["components"]["schemas"] = dict(sorted(schemas.items()))
    return flattened


def build_spec(app: APIFlask) -> dict[str, Any]:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_404_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        SECURITY_SCHEMES={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
    )
    spec: dict[str, Any] = json.loads(json.dumps(app.spec))
    spec["components"]["schemas"]["ErrorResponse"] = ErrorResponse.model_json_schema()
    for operations in spec["paths"].values():
        for operation in operations.values():
            operation["responses"]["default"] = ERROR_RESPONSE
            if "requestBody" in operation:
                operation["requestBody"]["required"] = True
            for parameter in operation["parameters"]:
                if parameter["in"] == "path":
                    # Every path parameter uses Flask's uuid converter, which APIFlask ignores.
                    parameter["name"] = to_camel(parameter["name"])
                    parameter["schema"]["format"] = "uuid"
    spec["paths"] = {
        PATH_PARAMETER.sub(lambda match: to_camel(match[0]), path): operations
        for path, operations in sorted(spec["paths"].items())
    }
    return flatten_schema_names(spec)


@click.command()
@click.option("--check", is_flag=True, help="Exit with status 1 if openapi.json is stale.")
def write_spec(check: bool) -> None:
    content = json.dumps(build_spec(create_api()), indent=2) + "\n"
    if not check:
        OPENAPI_PATH.write_text(content, encoding="utf-8")
    elif OPENAPI_PATH.read_text(encoding="utf-8") != content:
        raise click.ClickException("openapi.json is stale: run python -m shoalbook.openapi")


if __name__ == "__main__":
    write_spec()
