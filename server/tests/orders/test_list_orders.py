import pytest

from tests.support.api import read_invalid_fields


@pytest.fixture
def list_numbers(owner_api):
    return lambda **query: owner_api.list_values("/orders", "number", **query)


@pytest.fixture
def mixed_orders(create_order):
    create_order(total=100, paid=100)
    create_order(stage="inRepair", total=100, paid=99)
    create_order(stage="cancelled")
    create_order(stage="issued")
    create_order(total=0)


@pytest.mark.usefixtures("mixed_orders")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({"stage": "inRepair"}, [2]),
        ({"active": True}, [5, 2, 1]),
        ({"active": False}, [4, 3]),
        ({"unpaid": True}, [4, 2]),
        ({"unpaid": True, "stage": "issued"}, [4]),
    ],
)
def test_filters_by_stage_and_payment(list_numbers, query, expected):
    assert list_numbers(**query) == expected


@pytest.mark.usefixtures("mixed_orders")
def test_counts_active_and_unpaid_orders(owner_api):
    assert owner_api.fetch_record("/order-counts") == {"active": 3, "unpaid": 2}


@pytest.mark.parametrize("field", ["branchId", "clientId", "technicianId"])
def test_list_and_counts_filter_by_reference(
    owner_api, other_branch, create_client, create_order, list_numbers, field
):
    ids = {
        "branchId": other_branch["id"],
        "clientId": create_client()["id"],
        "technicianId": owner_api.user_id,
    }
    reference = {field: ids[field]}
    create_order(**reference)
    create_order()

    assert list_numbers(**reference) == [1]
    assert owner_api.fetch_record("/order-counts", **reference)["active"] == 1


@pytest.mark.parametrize(
    ("term", "expected"),
    [
        ("MULLER", [1]),
        ("müller zoe", [1]),
        ("020 7946 0333", [1]),
        ("+44 20 7946", [1]),
        ("klm4821", [2]),
        ("KLM 4821", [2]),
        ("4821", [2]),
        ("\N{CYRILLIC CAPITAL LETTER KA}LM", [2]),
        ("#3", [3]),
        ("№ 1", [1]),
        ("3", [3, 1]),
        ("%", []),
        ("\x00", []),
        ("9" * 30, []),
    ],
)
def test_search_matches_name_phone_plate_or_number(
    create_client, create_vehicle, create_order, list_numbers, term, expected
):
    create_order(clientId=create_client(name="Zoë Müller", phone="+442079460333")["id"])
    create_order(vehicleId=create_vehicle(plate="KLM-4821")["id"])
    create_order()

    assert list_numbers(search=term) == expected


def test_search_with_more_matches_than_inline_limit(
    monkeypatch, create_client, create_order, list_numbers
):
    monkeypatch.setattr("rimsmith.clients.search.MAX_INLINE_IDS", 1)
    for name in ("Ann Lee", "Bob Ray", "Ann Fox"):
        create_order(clientId=create_client(name=name)["id"])

    assert list_numbers(search="ann") == [3, 1]


def test_pages_run_from_newest_to_oldest(owner_api, create_order):
    for _ in range(4):
        create_order()

    assert owner_api.list_pages("/orders", "number", limit=2) == [[4, 3], [2, 1]]


def test_query_count_does_not_depend_on_row_count(
    create_client, create_order, list_numbers, count_queries
):
    for _ in range(3):
        create_order(clientId=create_client()["id"])

    assert count_queries(list_numbers) == count_queries(lambda: list_numbers(limit=1))


@pytest.mark.parametrize(
    ("field", "value"), [("stage", "lost"), ("branchId", "1"), ("limit", 0), ("limit", 201)]
)
def test_invalid_parameter_is_reported_at_its_field(owner_api, field, value):
    assert read_invalid_fields(owner_api.get("/orders", **{field: value})) == [field]
