"""The damage that was found on each wheel of an order."""

from typing import Any

from rimsmith.core.errors import InvalidInputError


def check_wheel_indexes(damage_records: list[dict[str, Any]], wheel_count: int) -> None:
    for record in damage_records:
        if record["wheel_index"] >= wheel_count:
            raise InvalidInputError(
                f"wheel_index={record['wheel_index']} must be less than wheel_count={wheel_count}",
                fields={"damageRecords": "wheel_index_out_of_range"},
            )
