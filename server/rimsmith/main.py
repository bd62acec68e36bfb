"""The production entry: `uvicorn rimsmith.main:app`."""

from rimsmith.app import create_app
from rimsmith.production import create_runtime
from rimsmith.settings import Settings

app = create_app(create_runtime(Settings()))
