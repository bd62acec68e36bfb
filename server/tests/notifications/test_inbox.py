def count_unread(api):
    return api.fetch_record("/notifications/unread-count")["unreadCount"]


def test_marking_one_read_leaves_the_other(client_api, ready_notification, create_order):
    create_order(stage="ready")

    response = client_api.create_record(f"/notifications/{ready_notification['id']}/read")

    assert response == {"unreadCount": 1}
    assert client_api.list_pages("/notifications", "isRead", limit=1) == [[False], [True]]


def test_marking_all_read_affects_only_the_caller(client_api, technician_api, ready_notification):
    client_api.create_record("/notifications/read")

    assert (count_unread(client_api), count_unread(technician_api)) == (0, 1)


def test_reassigned_order_leaves_the_inbox(owner_api, technician_api, create_order):
    kept_order, reassigned_order = create_order(), create_order()

    owner_api.edit_order(reassigned_order, technicianId=None)

    assert technician_api.list_values("/notifications", "recordId") == [kept_order["id"]]
    assert count_unread(technician_api) == 1


def test_time_has_the_offset_of_the_branch(ready_notification):
    assert ready_notification["createdAt"].endswith("+01:00")
