from pathlib import Path

from pydantic_settings import SettingsConfigDict

from rimsmith.settings import TurnSettings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent
MEMORY_DATABASE_URL = "sqlite+aiosqlite:///file:dev?mode=memory&cache=shared&uri=true"


class DevSettings(TurnSettings):
    model_config = SettingsConfigDict(
        env_file=SERVER_DIRECTORY.parent / ".env", env_ignore_empty=True, extra="ignore"
    )

    database_url: str = "mysql+aiomysql://root@127.0.0.1:3306/rimsmith"
    test_database_url: str = "mysql+aiomysql://root@127.0.0.1:3306"
    seed_demo: bool = True
    media_directory: Path = SERVER_DIRECTORY / ".media"
