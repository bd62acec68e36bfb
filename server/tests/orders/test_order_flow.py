from tests.support.api import read_body


def test_history_records_each_step_from_intake_to_pickup(
    manager_api, technician_api, service, create_order
):
    order = create_order()
    read_body(manager_api.edit_order(order, lines=[{"serviceId": service["id"], "qty": 2}]))
    read_body(manager_api.pay_order(order, 200_000))

    for stage in ("inRepair", "painting", "qualityCheck", "ready", "issued"):
        order = read_body(technician_api.change_stage(order, to=stage))

    assert [(event["kind"], event["to"], event["userName"]) for event in order["history"]] == [
        ("created", None, "Olivia Owner"),
        ("edited", None, "Mia Manager"),
        ("paymentReceived", None, "Mia Manager"),
        ("stageChanged", "inRepair", "Tom Technician"),
        ("stageChanged", "painting", "Tom Technician"),
        ("stageChanged", "qualityCheck", "Tom Technician"),
        ("stageChanged", "ready", "Tom Technician"),
        ("stageChanged", "issued", "Tom Technician"),
    ]
