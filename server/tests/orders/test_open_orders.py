from tests.support.api import read_body


def test_items_equal_single_cards(owner_api, create_order):
    orders = [create_order(total=500, paid=100), create_order(stage="painting", paid=200)]
    read_body(owner_api.upload_photo(orders[0]))

    items = owner_api.fetch_record("/open-orders")["items"]

    assert items == [owner_api.fetch_order(order) for order in reversed(orders)]


def test_pages_omit_final_orders(owner_api, create_order):
    for stage in ("received", "issued", "ready", "cancelled", "inRepair"):
        create_order(stage=stage)

    assert owner_api.list_pages("/open-orders", "number", limit=2) == [[5, 3], [1]]


def test_filters_by_branch(owner_api, create_order, other_branch):
    create_order()
    create_order(branchId=other_branch["id"])

    assert owner_api.list_values("/open-orders", "number", branchId=other_branch["id"]) == [2]


def test_page_takes_authentication_and_five_queries(owner_api, create_order, count_queries):
    for _ in range(3):
        read_body(owner_api.upload_photo(create_order(paid=100)))

    assert count_queries(lambda: owner_api.fetch_record("/open-orders")) == 6
