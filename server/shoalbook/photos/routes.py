from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, request

from shoalbook.auth.tokens import get_account_id, require_token
from shoalbook.config import get_settings
from shoalbook.photos import repository
from shoalbook.photos.images import MAX_BYTE_COUNT, validate_image
from shoalbook.photos.schemas import PhotoQuery, PhotoUpload, RemotePhoto, RemotePhotos
from shoalbook.photos.tasks import enqueue_photo
from shoalbook.rate_limits import enforce_rate_limit

MULTIPART_OVERHEAD_BYTES = 64 * 1024

blueprint = APIBlueprint("photos", __name__)


@blueprint.before_request
def allow_large_body() -> None:
    request.max_content_length = MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTES


@blueprint.post("/photos")
@require_token
@blueprint.input(PhotoUpload, location="form_and_files", arg_name="upload")
@blueprint.output(RemotePhoto)
def upload_photo(upload: PhotoUpload) -> RemotePhoto:
    """Upload a photo. Its key can be used in a listing at once."""
    account_id = get_account_id()
    enforce_rate_limit(get_settings().rate_limit_uploads_per_account, "upload", str(account_id))
    content = upload.file.read()
    validate_image(content)
    photo = repository.save_photo(account_id, upload.photo_id, content)
    if photo.state == "processing":
        enqueue_photo(photo.key)
    return repository.serialize_photo(photo)


@blueprint.get("/photos")
@require_token
@blueprint.output(RemotePhotos)
def get_photos() -> RemotePhotos:
    """Get the key and state of all of the account's photos."""
    photos = repository.find_photos(get_account_id())
    return RemotePhotos([repository.serialize_photo(photo) for photo in photos])


@blueprint.get("/photos/<uuid:key>")
@require_token
@blueprint.input(PhotoQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_photo(key: UUID, query: PhotoQuery) -> Response:
    """Download a processed photo."""
    return repository.send_photo(get_account_id(), key, query.size)


@blueprint.delete("/photos/<uuid:key>")
@require_token
@blueprint.output({}, status_code=204)
def delete_photo(key: UUID) -> str:
    """Delete a photo and remove it from listings. Also succeeds when there is no such photo."""
    repository.delete_photo(get_account_id(), key)
    return ""
