"""Checks every operation in openapi.json against its Expectation in domains/."""

import pytest

from tests.access.catalog import ALL_SECTIONS, CONFIGURABLE_ROLES, EXPECTATIONS_BY_DOMAIN
from tests.access.expectation import CALLER_FIXTURES, index_by_caller, is_allowed
from tests.access.operations import OPERATIONS
from tests.access.probe import build_probe

EXPECTATIONS = [item for items in EXPECTATIONS_BY_DOMAIN.values() for item in items]


def test_every_operation_has_one_expectation():
    operation_ids = [expectation.operation_id for expectation in EXPECTATIONS]

    assert set(operation_ids) == set(OPERATIONS), "update the modules in tests/access/domains"
    assert len(operation_ids) == len(OPERATIONS)


def test_openapi_file_lists_every_served_operation(shared_http_client):
    paths = shared_http_client.app.openapi()["paths"].values()
    served_ids = {operation["operationId"] for path in paths for operation in path.values()}

    assert served_ids == set(OPERATIONS), "run `npm run api:generate`"


def test_every_expectation_names_all_callers():
    for expectation in EXPECTATIONS:
        outcomes = expectation.get_outcomes_by_caller()
        expected_callers = {"anonymous"} if expectation.is_public() else set(CALLER_FIXTURES)

        assert set(outcomes) >= expected_callers, expectation.operation_id


def test_every_expectation_allows_a_caller():
    for expectation in EXPECTATIONS:
        outcomes = expectation.get_outcomes_by_caller()

        assert any(map(is_allowed, outcomes.values())), expectation.operation_id


@pytest.mark.usefixtures("grant_all_sections")
@pytest.mark.parametrize("domain", EXPECTATIONS_BY_DOMAIN)
def test_callers_get_expected_outcomes(request, subtests, set_sections, domain):
    """A domain's subtests share callers and records, because each request is rolled back."""
    for expectation in EXPECTATIONS_BY_DOMAIN[domain]:
        with subtests.test(expectation.operation_id):
            probe = build_probe(request.getfixturevalue, expectation)
            check_callers(probe, expectation.get_outcomes_by_caller())
            check_sections(probe, build_section_outcomes(expectation), set_sections)

        for variant in expectation.variants:
            with subtests.test(f"{expectation.operation_id}: {variant.name}"):
                probe = build_probe(request.getfixturevalue, expectation, variant)
                check_callers(probe, index_by_caller(variant.outcomes))


def check_callers(probe, expected_outcomes):
    outcomes = {caller: probe.fetch_outcome(caller) for caller in expected_outcomes}

    assert outcomes == expected_outcomes


def check_sections(probe, expected_outcomes, set_sections):
    outcomes = {}
    try:
        for role, sections in expected_outcomes:
            set_sections(role, sections)
            outcomes[role, sections] = probe.fetch_outcome(role)
    finally:
        for role in {role for role, _ in expected_outcomes}:
            set_sections(role, ALL_SECTIONS)

    assert outcomes == expected_outcomes


def build_section_outcomes(expectation):
    """Return {(role, sections that it holds): outcome} for the roles that are allowed."""
    caller_outcomes = expectation.get_outcomes_by_caller()
    outcomes = {}
    for role in CONFIGURABLE_ROLES:
        if not is_allowed(caller_outcomes.get(role)):
            continue
        sections = expectation.get_sections(role)
        if not sections:
            outcomes[role, ()] = caller_outcomes[role]
            continue
        outcomes |= {(role, (section,)): caller_outcomes[role] for section in sections}
        other_sections = tuple(section for section in ALL_SECTIONS if section not in sections)
        outcomes[role, other_sections] = expectation.without_sections
    return outcomes
