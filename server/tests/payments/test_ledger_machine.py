from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis.stateful import run_state_machine_as_test

from tests.support.api import read_body
from tests.support.bodies import build_branch_body
from tests.support.ledger_machine import STORAGE_FEE, LedgerMachine

# Shrinking replays hundreds of sequences over HTTP. Add Phase.shrink to minimize a failure.
MACHINE_SETTINGS = settings(
    max_examples=5,
    stateful_step_count=40,
    phases=[Phase.generate],
    database=None,
    deadline=None,
    report_multiple_bugs=False,
    suppress_health_check=[HealthCheck.too_slow],
)


def test_random_operations_match_model(owner_api, create_member, create_client, service):
    read_body(owner_api.patch("/company", storageFeePerMonth=STORAGE_FEE))

    @seed(1)
    def create_machine():
        branch = owner_api.create_record("/branches", **build_branch_body())
        manager_apis = [create_member("manager", branches=[branch]) for _ in range(2)]
        return LedgerMachine(owner_api, manager_apis, branch, create_client(), service)

    run_state_machine_as_test(create_machine, settings=MACHINE_SETTINGS)
