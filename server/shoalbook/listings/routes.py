from uuid import UUID

from apiflask import APIBlueprint

from shoalbook.auth.tokens import get_account_id, require_token
from shoalbook.listings import repository
from shoalbook.listings.schemas import Listing, ListingInput, Listings

blueprint = APIBlueprint("listings", __name__)


@blueprint.get("/listings")
@require_token
@blueprint.output(Listings)
def get_listings() -> Listings:
    """Get all of the account's listings."""
    return Listings.model_validate(repository.find_listings(get_account_id()))


@blueprint.put("/listings/<uuid:group_id>")
@require_token
@blueprint.input(ListingInput, arg_name="body")
@blueprint.output(Listing)
def put_listing(group_id: UUID, body: ListingInput) -> Listing:
    """Create or replace the listing of a stock group."""
    return repository.save_listing(get_account_id(), group_id, body)


@blueprint.delete("/listings/<uuid:remote_listing_id>")
@require_token
@blueprint.output({}, status_code=204)
def delete_listing(remote_listing_id: UUID) -> str:
    """Unlist. Also succeeds when the account has no such listing."""
    repository.delete_listing(get_account_id(), remote_listing_id)
    return ""
