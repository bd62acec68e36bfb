"""The vocabulary of the modules in domains/, each of which exports EXPECTATIONS.

`parameters` and `marker` are functions whose arguments are fixtures, resolved by name. `outcomes`
maps a status, VISIBLE or HIDDEN to space-separated names from CALLER_FIXTURES.

Every role holds all grantable sections while `outcomes` is checked, so a 403 there is caused by
the role, and a 404 or HIDDEN by the scope.
"""

from collections.abc import Callable, Sequence
from dataclasses import KW_ONLY, dataclass

# Outcomes of a successful response whose body does, or does not, contain the marker.
VISIBLE = "visible"
HIDDEN = "hidden"

CALLER_FIXTURES = {
    "anonymous": "anonymous_api",
    "no_company": "account_api",
    "deactivated": "deactivated_api",
    "owner": "owner_api",
    "manager": "manager_api",
    "technician": "technician_api",
    "client": "client_api",
    "foreign_owner": "other_company_api",
    "other_manager": "other_manager_api",
    "other_technician": "other_technician_api",
    "other_client": "other_client_api",
}

# An Expectation must give an outcome to every other caller, and may override these. A public
# operation, which allows "anonymous", needs no other caller.
DEFAULT_OUTCOMES = {401: "anonymous deactivated", 403: "no_company"}

MANAGERS = "manager other_manager"
TECHNICIANS = "technician other_technician"
CLIENTS = "client other_client"
NON_MANAGERS = f"{TECHNICIANS} {CLIENTS}"
NON_OWNERS = f"{MANAGERS} {NON_MANAGERS}"
STAFF = f"owner {MANAGERS} {TECHNICIANS}"
MEMBERS = f"{STAFF} {CLIENTS}"
ACCOUNTS = f"{MEMBERS} foreign_owner no_company"


@dataclass(frozen=True)
class Variant:
    """The Expectation's request with some parameters replaced, sent by the named callers only."""

    name: str
    outcomes: dict
    parameters: Callable = lambda: {}
    marker: Callable | None = None


@dataclass(frozen=True)
class Expectation:
    """What each caller gets from one valid request.

    parameters: returns the path, query and body values in one dict, by their OpenAPI names.
    marker: returns text that identifies protected data, such as a record's id in a list.
    sections: space-separated sections of which a role needs one, or a dict of them by role. An
        allowed role must succeed with each alone, and get without_sections with all the others.
        A role that has none here must succeed without any section.
    """

    operation_id: str
    outcomes: dict
    parameters: Callable = lambda: {}
    _: KW_ONLY
    marker: Callable | None = None
    sections: str | dict = ""
    without_sections: int | str = 403
    variants: Sequence[Variant] = ()

    def get_sections(self, role):
        if isinstance(self.sections, dict):
            return self.sections.get(role, "").split()
        return self.sections.split()

    def is_public(self):
        return is_allowed(index_by_caller(self.outcomes).get("anonymous"))

    def get_outcomes_by_caller(self):
        defaults = {} if self.is_public() else DEFAULT_OUTCOMES
        return index_by_caller(defaults) | index_by_caller(self.outcomes)


def index_by_caller(outcomes):
    return {caller: outcome for outcome, callers in outcomes.items() for caller in callers.split()}


def is_allowed(outcome):
    return outcome == VISIBLE or outcome in range(200, 300)
