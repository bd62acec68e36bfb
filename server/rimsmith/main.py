"""The production entry: `uvicorn rimsmith.main:app`."""

from rimsmith.app import add_scheduler, create_app
from rimsmith.core.log_config import configure_logging
from rimsmith.production import create_runtime
from rimsmith.settings import Settings, load_settings

configure_logging()
app = create_app(create_runtime(load_settings(Settings)))
add_scheduler(app)
