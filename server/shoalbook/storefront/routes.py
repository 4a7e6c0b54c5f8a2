"""Server-rendered pages without scripts. They exist only while the owner has enabled them."""

from uuid import UUID

from apiflask import APIBlueprint
from flask import Response, abort, render_template, request
from sqlalchemy import any_, exists, select
from werkzeug.exceptions import NotFound

from shoalbook.auth.accounts import get_shop_url
from shoalbook.auth.models import Account
from shoalbook.extensions import db
from shoalbook.listings.models import Listing
from shoalbook.listings.repository import find_listings
from shoalbook.photos.repository import send_photo
from shoalbook.photos.schemas import PhotoSize
from shoalbook.rate_limits import limit_open_route
from shoalbook.storefront.offers import build_offers, filter_offers

PAGE_SIZE = 48
MAX_QUERY_LENGTH = 100
CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; style-src 'self'; form-action 'self'; "
    "base-uri 'none'; frame-ancestors 'none'"
)

blueprint = APIBlueprint(
    "storefront",
    __name__,
    url_prefix="/shop",
    template_folder="templates",
    static_folder="static",
    static_url_path="/_static",
    enable_openapi=False,
)


@blueprint.after_request
def add_headers(response: Response) -> Response:
    response.headers["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-cache")
    return response


@blueprint.after_request
def render_temporary_error(response: Response) -> Response:
    """Replace the JSON of a rate limit or an outage with a page, since a browser displays it."""
    if response.status_code == 429 or response.status_code >= 500:
        response.set_data(render_template("unavailable.html"))
        response.mimetype = "text/html"
    return response


@blueprint.errorhandler(NotFound)
def render_not_found(_error: NotFound) -> tuple[str, int]:
    return render_template("not_found.html"), 404


def load_shop(slug: str) -> Account:
    if not slug.isprintable():
        abort(404)
    shop = db.session.scalar(select(Account).where(Account.shop_slug == slug, Account.shop_enabled))
    return shop or abort(404)


@blueprint.get("/<slug>")
def get_shop(slug: str) -> str:
    limit_open_route()
    shop = load_shop(slug)
    offers = build_offers(shop.id, find_listings(shop.id))
    query = request.args.get("q", "").strip()[:MAX_QUERY_LENGTH]
    matches = filter_offers(offers, query)
    page_count = max(1, -(-len(matches) // PAGE_SIZE))
    page = min(max(request.args.get("page", 1, type=int), 1), page_count)
    return render_template(
        "shop.html",
        shop=shop,
        shop_url=get_shop_url(shop),
        offers=offers,
        page_offers=matches[(page - 1) * PAGE_SIZE : page * PAGE_SIZE],
        query=query,
        page=page,
        page_count=page_count,
    )


@blueprint.get("/<slug>/listings/<uuid:listing_id>")
def get_listing(slug: str, listing_id: UUID) -> tuple[str, int]:
    limit_open_route()
    shop = load_shop(slug)
    listing = db.session.get(Listing, listing_id)
    if listing is None or listing.account_id != shop.id:
        return render_template("not_found.html", shop=shop), 404
    (offer,) = build_offers(shop.id, [listing])
    return render_template("listing.html", shop=shop, shop_url=get_shop_url(shop), offer=offer), 200


@blueprint.get("/<slug>/photos/<uuid:key>/<any(full, thumbnail):size>.jpg")
def get_photo(slug: str, key: UUID, size: PhotoSize) -> Response:
    shop = load_shop(slug)
    is_listed = exists().where(Listing.account_id == shop.id, any_(Listing.photo_keys) == key)
    if not db.session.scalar(select(is_listed)):
        abort(404)
    return send_photo(shop.id, key, size)
