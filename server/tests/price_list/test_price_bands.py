import pytest

from tests.support.api import read_body, read_invalid_fields

BANDS = [{"minDiameter": 18, "price": 14_000}, {"minDiameter": 21, "price": 18_050}]


@pytest.fixture
def service(create_service):
    return create_service(price=12_000, priceBands=BANDS)


def test_service_defaults_to_one_price_per_wheel(create_service):
    service = create_service()

    assert (service["priceBands"], service["pricingUnit"]) == ([], "wheel")


def test_bands_are_sorted_by_diameter(create_service):
    assert create_service(priceBands=BANDS[::-1])["priceBands"] == BANDS


def test_update_replaces_bands_and_unit(owner_api, service):
    changes = {"priceBands": [{"minDiameter": 20, "price": 0}], "pricingUnit": "order"}

    read_body(owner_api.patch(f"/services/{service['id']}", **changes))

    assert owner_api.fetch_record(f"/services/{service['id']}") == service | changes


@pytest.mark.parametrize(
    ("bands", "expected_field"),
    [
        ([BANDS[0], BANDS[0]], "priceBands"),
        (None, "priceBands"),
        ([{"minDiameter": 8, "price": 1}], "priceBands.0.minDiameter"),
        ([{"minDiameter": 33, "price": 1}], "priceBands.0.minDiameter"),
        ([{"minDiameter": 18, "price": -1}], "priceBands.0.price"),
    ],
)
def test_invalid_bands_are_rejected(owner_api, service, bands, expected_field):
    response = owner_api.patch(f"/services/{service['id']}", priceBands=bands)

    assert read_invalid_fields(response) == [expected_field]


def test_currency_change_rescales_bands(owner_api, service):
    read_body(owner_api.patch("/company", currency="JPY"))

    assert owner_api.fetch_record(f"/services/{service['id']}")["priceBands"] == [
        {"minDiameter": 18, "price": 140},
        {"minDiameter": 21, "price": 181},
    ]


def test_line_without_price_uses_band(create_order, service):
    order = create_order(diameter=19, lines=[{"serviceId": service["id"], "qty": 4}])

    assert order["total"] == 56_000


def test_line_price_overrides_band(create_order):
    assert create_order(diameter=21, total=0)["total"] == 0


@pytest.mark.parametrize(
    ("changes", "expected_prices"), [({}, [14_000, 14_000]), ({"diameter": 21}, [14_000, 18_050])]
)
def test_edit_applies_band_to_added_line_only(
    owner_api, create_order, create_service, changes, expected_prices
):
    lines = [{"serviceId": create_service(priceBands=BANDS)["id"], "qty": 1} for _ in range(2)]
    order = create_order(diameter=19, lines=lines[:1])

    response = owner_api.patch(f"/orders/{order['id']}", version=1, lines=lines, **changes)

    assert [line["price"] for line in read_body(response)["lines"]] == expected_prices
