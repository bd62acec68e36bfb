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
    locations = {parameter["name"]: parameter["in"] for parameter in operation["parameters"]}
    for media_type, content in operation.get("requestBody", {}).get("content", {}).items():
        # An optional body is anyOf(model, null).
        body_schema = content["schema"].get("anyOf", [content["schema"]])[0]
        for model_schema in body_schema.get("oneOf", [body_schema]):
            schema_name = model_schema["$ref"].rpartition("/")[2]
            field_names = DOCUMENT["components"]["schemas"][schema_name]["properties"]
            locations |= dict.fromkeys(field_names, media_type)
    return locations


def build_form_parts(fields):
    """Send bytes as a file, and a string as a plain field."""
    return {
        name: value if isinstance(value, bytes) else (None, value) for name, value in fields.items()
    }
