import pytest

from tests.support.api import read_body, read_invalid_fields

RECORD = {"wheelIndex": 3, "kinds": ["crack", "unsafe"], "note": "Through a spoke"}


@pytest.fixture
def damaged_order(create_order):
    return create_order(damageRecords=[RECORD])


def test_damage_records_default_to_empty(order):
    assert order["damageRecords"] == []


def test_records_are_normalized(create_order):
    record = {"wheelIndex": 0, "kinds": ["bend", "curbRash", "bend"], "note": "  "}

    order = create_order(damageRecords=[RECORD, record])

    assert order["damageRecords"] == [
        {"wheelIndex": 0, "kinds": ["curbRash", "bend"], "note": None},
        RECORD,
    ]


def test_client_reads_records_with_notes(client_api, damaged_order):
    assert client_api.fetch_order(damaged_order)["damageRecords"] == [RECORD]


@pytest.mark.parametrize(
    ("records", "expected_field"),
    [
        ([{**RECORD, "wheelIndex": 4}], "damageRecords"),
        ([{**RECORD, "wheelIndex": -1}], "damageRecords.0.wheelIndex"),
        ([{**RECORD, "kinds": []}], "damageRecords.0.kinds"),
        ([{**RECORD, "kinds": ["dent"]}], "damageRecords.0.kinds.0"),
        ([{**RECORD, "note": "x" * 301}], "damageRecords.0.note"),
        ([RECORD, RECORD], "damageRecords"),
        (None, "damageRecords"),
    ],
)
def test_create_rejects_invalid_records(owner_api, build_order_body, records, expected_field):
    response = owner_api.post("/orders", **build_order_body(damageRecords=records))

    assert read_invalid_fields(response) == [expected_field]


def test_wheel_count_cannot_exclude_recorded_wheel(owner_api, damaged_order):
    response = owner_api.edit_order(damaged_order, wheelCount=3)

    assert read_invalid_fields(response) == ["damageRecords"]
    assert owner_api.fetch_order(damaged_order)["wheelCount"] == 4


def test_one_edit_removes_record_and_lowers_wheel_count(owner_api, damaged_order):
    order = read_body(owner_api.edit_order(damaged_order, wheelCount=3, damageRecords=[]))

    assert order["damageRecords"] == []
    assert order["history"][-1]["changedFields"] == ["damageRecords", "wheelCount"]


def test_edit_without_field_keeps_records(owner_api, damaged_order):
    order = read_body(owner_api.edit_order(damaged_order, diameter=20))

    assert order["damageRecords"] == [RECORD]


def test_identical_records_are_not_a_change(owner_api, create_order):
    records = [{"wheelIndex": 0, "kinds": ["bend"]}]
    order = create_order(damageRecords=records)

    order = read_body(owner_api.edit_order(order, diameter=20, damageRecords=records))

    assert order["history"][-1]["changedFields"] == ["diameter"]
