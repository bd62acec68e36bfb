"""Prints the OpenAPI document: `python -m rimsmith.export_openapi`."""

import json

from rimsmith.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
