def test_entries_are_paged_newest_first(client_api, create_order):
    create_order("issued", paid=100_000)
    create_order("cancelled", pointsUsed=20)

    assert client_api.list_pages("/loyalty-entries", "points", limit=2) == [[20, -20], [50]]


def test_entry_has_order_number_and_branch_offset(client_api, create_order):
    create_order("issued", paid=100_000)

    [entry] = client_api.fetch_record("/loyalty-entries")["items"]

    assert (entry["kind"], entry["orderNumber"], entry["at"][-6:]) == ("earned", 1, "+01:00")


def test_entries_filter_by_client(owner_api, client, create_client, create_order):
    create_order("issued", paid=100_000)
    create_order("issued", paid=20_000, clientId=create_client()["id"])

    assert owner_api.list_values("/loyalty-entries", "points", clientId=client["id"]) == [50]
