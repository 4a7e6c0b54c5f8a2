from typing import Literal
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field, RootModel

from shoalbook.photos.models import PhotoState
from shoalbook.schemas import ApiModel

PhotoSize = Literal["full", "thumbnail"]


class PhotoUpload(ApiModel):
    photo_id: UUID = Field(description="The app's record id. Repeating it returns the same key.")
    file: UploadFile = Field(description="JPEG, PNG or WebP, to 15 MB and 50 megapixels.")


class PhotoQuery(ApiModel):
    size: PhotoSize = "full"


class RemotePhoto(ApiModel):
    """A stored photo, and the payload of the `photoProcessed` event."""

    remote_key: UUID
    photo_id: UUID
    state: PhotoState


class RemotePhotos(RootModel[list[RemotePhoto]]):
    """All of an account's photos."""
