"""The production entry: `uvicorn rimsmith.main:app`."""

from rimsmith.app import add_scheduler, create_app
from rimsmith.production import create_runtime
from rimsmith.settings import Settings

app = create_app(create_runtime(Settings()))
add_scheduler(app)
