"""Mutates each operation's valid request, so that accepted values reach its service."""

import json
import os
from functools import reduce
from random import Random
from urllib.parse import quote

import pytest

from tests.access.catalog import EXPECTATIONS_BY_DOMAIN
from tests.access.expectation import CALLER_FIXTURES, is_allowed
from tests.access.mutations import CURSORS, OMITTED, apply_mutation, generate_mutations
from tests.access.operations import OPERATIONS, build_request, get_locations, list_fields
from tests.access.probe import call_with_fixtures, send_with_rollback

SEED = os.environ.get("INPUT_SEED", "1")
COMBINATION_COUNT = 6


def encode_value(value, location):
    if location == "application/json" or isinstance(value, bytes):
        return value
    if location == "query" and isinstance(value, list):
        return [encode_value(item, location) for item in value]
    text = str(value).encode(errors="replace").decode()
    return quote(text, safe="") if location == "path" else text


def fetch_status(api, operation_id, values):
    locations = get_locations(OPERATIONS[operation_id])
    arguments = build_request(
        operation_id, {name: encode_value(value, locations[name]) for name, value in values.items()}
    )
    if "application/json" in locations.values():
        # The HTTP client's own JSON encoder refuses NaN and lone surrogates.
        arguments["content"] = json.dumps(arguments.pop("json") or {})
        arguments["headers"] = {"Content-Type": "application/json"}
    try:
        response = send_with_rollback(api, **arguments)
        assert response.status_code < 500, response.text
    except Exception as error:
        error.add_note(f"INPUT_SEED={SEED} values={values!a:.1500}")
        raise
    return response.status_code


def list_mutations(operation_id, valid_values, random):
    mutations = []
    for name, location, schema in list_fields(OPERATIONS[operation_id]):
        for path, value in generate_mutations((name,), schema, valid_values.get(name), random):
            if value is not OMITTED or location != "path":
                mutations.append((path, value))
        if name == "cursor":
            mutations.extend(((name,), cursor) for cursor in CURSORS)
    return mutations


def check_operation(api, operation_id, valid_values):
    def is_accepted(*mutations):
        values = reduce(apply_mutation, mutations, valid_values)
        return is_allowed(fetch_status(api, operation_id, values))

    assert is_accepted(), "the unchanged request must succeed"

    random = Random(f"{SEED}:{operation_id}")
    mutations = list(filter(is_accepted, list_mutations(operation_id, valid_values, random)))
    # Values that are valid alone can overflow together, such as a price and a quantity.
    for _ in range(min(COMBINATION_COUNT, len(mutations))):
        is_accepted(*random.choices(mutations, k=4))


@pytest.mark.usefixtures("grant_all_sections")
@pytest.mark.parametrize("domain", EXPECTATIONS_BY_DOMAIN)
def test_generated_input_causes_no_server_error(request, subtests, domain):
    get_fixture = request.getfixturevalue
    for expectation in EXPECTATIONS_BY_DOMAIN[domain]:
        outcomes = expectation.get_outcomes_by_caller()
        caller = next(name for name in CALLER_FIXTURES if is_allowed(outcomes.get(name)))
        with subtests.test(expectation.operation_id):
            values = call_with_fixtures(get_fixture, expectation.parameters)
            if expectation.marker:
                # Creates the record that makes a list non-empty.
                call_with_fixtures(get_fixture, expectation.marker)
            check_operation(get_fixture(CALLER_FIXTURES[caller]), expectation.operation_id, values)
