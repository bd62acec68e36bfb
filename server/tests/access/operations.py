"""Builds HTTP requests from the operations in openapi.json."""

import json
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_bytes())
OPERATIONS = {
    operation["operationId"]: {"method": method, "path": path, "parameters": [], **operation}
    for path, operations_by_method in DOCUMENT["paths"].items()
    for method, operation in operations_by_method.items()
}


def build_request(operation_id, values):
    """Return the arguments of http_client.request, with each value at its documented location."""
    operation = OPERATIONS[operation_id]
    locations = get_locations(operation)
    # The server ignores an unknown query parameter, so a misspelled one would check nothing.
    unknown_names = values.keys() - locations.keys()
    if unknown_names:
        raise ValueError(f"operation_id={operation_id} has no parameters {sorted(unknown_names)}")

    arguments = {}
    for name, value in values.items():
        arguments.setdefault(locations[name], {})[name] = value
    return {
        "method": operation["method"],
        "url": operation["path"].format(**arguments.get("path", {})),
        "params": arguments.get("query"),
        "json": arguments.get("application/json"),
        "files": build_form_parts(arguments.get("multipart/form-data", {})),
    }


def get_locations(operation):
    """Map each parameter to "path" or "query", and each body field to its media type."""
    return {name: location for name, location, _ in list_fields(operation)}


def list_fields(operation):
    """Return (name, location, schema) for each parameter and top-level body field."""
    fields = [(item["name"], item["in"], item["schema"]) for item in operation["parameters"]]
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        for model in list_alternatives(content["schema"]):
            fields += [(name, media_type, schema) for name, schema in model["properties"].items()]
    return fields


def list_alternatives(schema):
    """Return the schemas other than null that schema allows, with references resolved."""
    if "$ref" in schema:
        schema = DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]]
    members = schema.get("anyOf") or schema.get("oneOf")
    if members:
        return [alternative for member in members for alternative in list_alternatives(member)]
    return [] if schema.get("type") == "null" else [schema]


def build_form_parts(fields):
    """Send bytes as a file, and a string as a plain field."""
    return {
        name: value if isinstance(value, bytes) else (None, value) for name, value in fields.items()
    }
