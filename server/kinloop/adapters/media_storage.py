"""Media files in MEDIA_DIRECTORY. The methods block, so callers run them in a thread."""

import os
import shutil
from collections.abc import Collection
from contextlib import suppress
from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from tempfile import mkdtemp

from kinloop.config import Settings


@dataclass(frozen=True)
class StagingArea:
    """A temporary directory for the files of one upload."""

    directory: Path

    @property
    def source_path(self) -> Path:
        return self.directory / "source"

    @property
    def content_path(self) -> Path:
        return self.directory / "content"

    @property
    def thumbnail_path(self) -> Path:
        return self.directory / "thumbnail"


class MediaStorage:
    def __init__(self, settings: Settings) -> None:
        self._directory = settings.media_directory
        # On the same volume as the stored files, so that a rename publishes a file atomically.
        self._staging_directory = self._directory / "staging"

    def get_content_path(self, storage_key: str) -> Path:
        return self._directory / storage_key[:2] / storage_key

    def get_thumbnail_path(self, storage_key: str) -> Path:
        return self.get_content_path(storage_key).with_suffix(".thumbnail")

    def create_staging_area(self) -> StagingArea:
        self._staging_directory.mkdir(parents=True, exist_ok=True)
        return StagingArea(Path(mkdtemp(dir=self._staging_directory)))

    def delete_staging_area(self, staging: StagingArea) -> None:
        shutil.rmtree(staging.directory, ignore_errors=True)

    def delete_staging_areas_before(self, cutoff: datetime) -> None:
        """Delete what a killed process left behind."""
        for directory in self._staging_directory.glob("*"):
            with suppress(FileNotFoundError):  # An upload has ended since the listing.
                if directory.stat().st_mtime < cutoff.timestamp():
                    self.delete_staging_area(StagingArea(directory))

    def flush_files(self, staging: StagingArea) -> None:
        """Make the processed files durable, before a row declares them ready."""
        for path in (staging.content_path, staging.thumbnail_path):
            if path.exists():
                with path.open("rb+") as file:
                    os.fsync(file.fileno())

    def publish_files(self, staging: StagingArea, storage_key: str) -> None:
        content_path = self.get_content_path(storage_key)
        content_path.parent.mkdir(exist_ok=True)
        if staging.thumbnail_path.exists():
            staging.thumbnail_path.replace(self.get_thumbnail_path(storage_key))
        staging.content_path.replace(content_path)

    def delete_files(self, storage_keys: Collection[str]) -> None:
        for storage_key in storage_keys:
            self.get_content_path(storage_key).unlink(missing_ok=True)
            self.get_thumbnail_path(storage_key).unlink(missing_ok=True)
