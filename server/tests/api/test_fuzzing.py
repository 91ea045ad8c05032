"""Sends seeded Schemathesis cases, valid and invalid, to every operation."""

import os
import re

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, seed, settings
from schemathesis import GenerationMode

from tests.support.openapi import find_record_id, get_document, list_operations

SEED = int(os.environ.get("FUZZING_SEED", "1"))
EXAMPLE_COUNT = int(os.environ.get("FUZZING_EXAMPLE_COUNT", "5"))
UUID_PATTERN = re.compile(r"[0-9a-f-]{36}", re.IGNORECASE)


def generate_cases(schema, operation, mode):
    cases = []

    @seed(SEED)
    @settings(
        max_examples=EXAMPLE_COUNT,
        phases=[Phase.generate],
        database=None,
        deadline=None,
        suppress_health_check=list(HealthCheck),
    )
    @given(schema[operation.path][operation.method].as_strategy(generation_mode=mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def replace_ids(value, name, operation, record_ids):
    """Replaces random UUIDs with those of real records, without which every case would end in a 403."""
    if isinstance(value, dict):
        return {key: replace_ids(item, key, operation, record_ids) for key, item in value.items()}
    if isinstance(value, list):
        return [replace_ids(item, name, operation, record_ids) for item in value]
    if isinstance(value, str) and UUID_PATTERN.fullmatch(value) and re.search(r"(_id|Ids?)$", name):
        return find_record_id(record_ids, operation, name) or value
    return value


def has_input(operation):
    return "requestBody" in operation.definition or "parameters" in operation.definition


@pytest.mark.parametrize("mode", list(GenerationMode), ids=lambda mode: mode.value)
def test_no_case_causes_a_server_error(admin, record_ids, mode):
    schema = schemathesis.openapi.from_dict(get_document())
    schema.config.generation.update(with_security_parameters=False)
    failures = []
    for operation in filter(has_input, list_operations()):
        for case in generate_cases(schema, operation, mode):
            for part in ("path_parameters", "query", "body"):
                setattr(case, part, replace_ids(getattr(case, part), "", operation, record_ids))
            request = case.as_transport_kwargs(base_url=str(admin.client.base_url))
            request.pop("cookies", None)
            if isinstance(request.get("data"), bytes | str):
                request["content"] = request.pop("data")
            response = admin.request(**request)
            if response.status_code >= 500:
                failures.append(f"{operation.name} answered {response.status_code} to {request}")
    assert failures == []
    assert admin.get("/members").status_code == 200
