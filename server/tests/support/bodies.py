"""Valid request bodies. Keyword arguments replace or add fields."""


def build_branch_body(**fields):
    return {
        "name": "Central",
        "timeZone": "Europe/Berlin",
        "workstations": 2,
        "openHours": {day: ["09:00", "18:00"] for day in ("mon", "tue", "wed", "thu", "fri")},
        **fields,
    }


def build_company_body(**fields):
    return {
        "name": "Alloy Works",
        "currency": "EUR",
        "ownerName": "Olivia Owner",
        "branch": build_branch_body(),
        **fields,
    }
