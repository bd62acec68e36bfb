"""Generates boundary and invalid values for an operation's fields from their schemas."""

import json
from base64 import urlsafe_b64encode

from tests.access.operations import list_alternatives
from tests.support.api import UNKNOWN_ID

OMITTED = object()
WRONG_TYPES = [True, -1, 1.5, float("nan"), "text", [], [None], {}, {"key": []}]
INVALID_NUMBERS = [2**31, 2**63, -(2**63) - 1, 10**400, 1e308, float("inf"), "1e-999999999"]
SPECIAL_TEXTS = [" ", "\x00", "%_\\'\"", "+-*()~@", "\r\n", "\u202e\u0301", "٣²", "9" * 30]
VALUES_BY_FORMAT = {
    "date": ["2000-01-01", "2099-12-31", "0001-01-01", "9999-12-31", "2028-02-29", "2027-02-29"],
    "date-time": [
        "2000-01-01T00:00:00+23:59",
        "2099-12-31T23:59:59.999999-23:59",
        "0001-01-01T00:00:00+14:00",
        "9999-12-31T23:59:59-12:00",
        # A skipped and a repeated local time in the default branch's time zone.
        "2027-03-28T02:30:00",
        "2027-10-31T02:30:00",
    ],
    "email": ["İ@bücher.example.com", f"{'a' * 242}@example.com", f"{'a' * 243}@example.com"],
}
CURSORS = [
    urlsafe_b64encode(json.dumps(sort_key).encode()).decode()
    for value in ("2099-12-31T23:59:59-23:59", "2099-12-31", "😀", 2**63 - 1)
    for sort_key in ([value], [value, UNKNOWN_ID])
]


def list_numbers(schema, random):
    minimum = int(schema.get("minimum", schema.get("exclusiveMinimum", -(2**63))))
    maximum = int(schema.get("maximum", schema.get("exclusiveMaximum", 2**64)))
    fractions = [0.01, 0.001] if schema["type"] == "number" else []
    boundaries = {minimum - 1, minimum, minimum + 1, maximum - 1, maximum, maximum + 1}
    return [*sorted(boundaries), *fractions, *random.sample(INVALID_NUMBERS, 2)]


def list_strings(schema, random):
    if "contentMediaType" in schema:
        return [b"", b"\xff\xd8\xff", random.randbytes(64)]
    if "format" in schema:
        return VALUES_BY_FORMAT[schema["format"]]
    if "pattern" in schema:
        return [UNKNOWN_ID, "😀", "a" * schema.get("maxLength", 300)]
    max_length = schema.get("maxLength", 300)
    # Both "ß" and "İ" become two characters when their case changes.
    longest_texts = [character * max_length for character in "😀ßİ"]
    return ["", "\ud800", *longest_texts, "a" * (max_length + 1), *random.sample(SPECIAL_TEXTS, 3)]


def list_values(schema, valid_value, random):
    if "enum" in schema:
        return [*random.sample(schema["enum"], min(len(schema["enum"]), 8)), "unknown"]
    match schema.get("type"):
        case "integer" | "number":
            return list_numbers(schema, random)
        case "string":
            return list_strings(schema, random)
        case "boolean":
            return [True, False]
        case "array":
            items, max_count = (valid_value or [UNKNOWN_ID])[:1], schema.get("maxItems", 200)
            return [[], items * 2, items * max_count, items * (max_count + 1)]
        case _:
            return []


def get_child_schemas(schema):
    """Return the schemas of an object's fields, a mapping's values or an array's first item."""
    if "items" in schema:
        return {0: schema["items"]}
    if "propertyNames" in schema:
        [key_schema] = list_alternatives(schema["propertyNames"])
        keys = [*key_schema.get("enum", [UNKNOWN_ID])[:1], "\ud800"]
        return dict.fromkeys(keys, schema["additionalProperties"])
    return schema.get("properties", {})


def generate_mutations(path, schema, valid_value, random):
    """Yield (path, value) for the field at path and for every field nested in it."""
    for value in (OMITTED, None, random.choice(WRONG_TYPES)):
        yield path, value
    for alternative in list_alternatives(schema):
        for value in list_values(alternative, valid_value, random):
            yield path, value
        for key, child_schema in get_child_schemas(alternative).items():
            child_value = get_child(valid_value, key)
            yield from generate_mutations((*path, key), child_schema, child_value, random)


def get_child(container, key):
    if isinstance(container, dict):
        return container.get(key)
    return container[0] if isinstance(container, list) and container else None


def apply_mutation(container, mutation):
    """Return a copy of container with the value at path, creating absent parents."""
    (key, *child_path), value = mutation
    if child_path:
        value = apply_mutation(get_child(container, key), (child_path, value))
    if key == 0:
        other_items = container[1:] if isinstance(container, list) else []
        return other_items if value is OMITTED else [value, *other_items]
    fields = (container if isinstance(container, dict) else {}) | {key: value}
    return {name: field for name, field in fields.items() if field is not OMITTED}
