from tests.access.expectation import HIDDEN, NON_MANAGERS, VISIBLE, Expectation, Variant
from tests.access.variants import FOREIGN_BRANCH, FOREIGN_CLIENT, OTHER_BRANCH

READERS = "owner manager technician other_technician client"
OUT_OF_SCOPE = "foreign_owner other_manager other_client"
WRITE_REFUSALS = {403: NON_MANAGERS, 404: "foreign_owner other_manager"}


def build_item_parameters(storage_item):
    return {"storage_item_id": storage_item["id"]}


EXPECTATIONS = [
    Expectation(
        "listStorageItems",
        {VISIBLE: READERS, HIDDEN: OUT_OF_SCOPE},
        marker=lambda storage_item: storage_item["id"],
        sections="storage",
    ),
    Expectation(
        "getStorageSummary",
        {VISIBLE: READERS, HIDDEN: OUT_OF_SCOPE},
        marker=lambda storage_item: '"storedCount":1',
        sections="storage",
        variants=[FOREIGN_BRANCH, OTHER_BRANCH],
    ),
    Expectation(
        "getStorageItem",
        {200: READERS, 404: OUT_OF_SCOPE},
        build_item_parameters,
        sections="storage",
    ),
    Expectation(
        "createStorageItem",
        {201: "owner manager", **WRITE_REFUSALS},
        lambda build_storage_body: build_storage_body(),
        sections="storage",
        variants=[
            FOREIGN_BRANCH,
            OTHER_BRANCH,
            FOREIGN_CLIENT,
            Variant(
                "another client's orderId",
                {404: "owner"},
                lambda order, other_client: {
                    "orderId": order["id"],
                    "clientId": other_client["id"],
                },
            ),
        ],
    ),
    Expectation(
        "updateStorageItem",
        {200: "owner manager", **WRITE_REFUSALS},
        lambda storage_item: build_item_parameters(storage_item) | {"location": "B-01"},
        sections="storage",
    ),
    Expectation(
        "releaseStorageItem",
        {200: "owner manager", **WRITE_REFUSALS},
        build_item_parameters,
        sections="storage",
    ),
]
