"""Schemathesis sends valid and invalid requests that it generates from openapi.json."""

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import content_type_conformance, response_schema_conformance

from shoalbook.openapi import OPENAPI_PATH
from tests.support.environment import create_account

SPEC = json.loads(OPENAPI_PATH.read_text(encoding="utf-8"))
OPERATIONS = [(path, method) for path, methods in SPEC["paths"].items() for method in methods]
CHECKS = [not_a_server_error, content_type_conformance, response_schema_conformance]
UNREACHED_LIMIT = "10000/minute"


@pytest.mark.parametrize(("path", "method"), OPERATIONS)
def test_generated_requests_get_documented_responses(create_test_app, inbox, path, method):
    app = create_test_app(
        rate_limit_code_per_address=UNREACHED_LIMIT,
        rate_limit_code_per_email=UNREACHED_LIMIT,
        rate_limit_code_burst_per_address=UNREACHED_LIMIT,
    )
    headers = create_account(app)
    schema = schemathesis.openapi.from_dict(SPEC)
    schema.app = app
    operation = schema[path][method]
    has_input = any(SPEC["paths"][path][method].get(key) for key in ["parameters", "requestBody"])
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]

    @given(st.one_of(operation.as_strategy(generation_mode=mode) for mode in modes))
    @settings(max_examples=40 if has_input else 1, suppress_health_check=list(HealthCheck))
    def check_case(case):
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()
