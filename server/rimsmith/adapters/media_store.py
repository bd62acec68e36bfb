"""Stores uploaded files under keys that the server generates."""

import asyncio
import os
import shutil
from dataclasses import dataclass
from pathlib import Path
from typing import BinaryIO, Protocol


class MediaStore(Protocol):
    async def save_file(self, key: str, source: BinaryIO) -> None: ...

    async def delete_file(self, key: str) -> None: ...

    async def find_file(self, key: str) -> Path | None: ...


@dataclass(frozen=True)
class DirectoryMediaStore:
    directory: Path

    async def save_file(self, key: str, source: BinaryIO) -> None:
        await asyncio.to_thread(write_file, self.get_path(key), source)

    async def delete_file(self, key: str) -> None:
        await asyncio.to_thread(self.get_path(key).unlink, missing_ok=True)

    async def find_file(self, key: str) -> Path | None:
        path = self.get_path(key)
        return path if await asyncio.to_thread(path.is_file) else None

    def get_path(self, key: str) -> Path:
        # Keys are random, so their prefixes spread the files over 256 subdirectories.
        return self.directory / key[:2] / key


def write_file(path: Path, source: BinaryIO) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as target:
        shutil.copyfileobj(source, target)
        # The phone deletes its copy as soon as the server confirms the upload.
        target.flush()
        os.fsync(target.fileno())
