"""The readiness check for load balancers."""

from typing import Literal

from apiflask import APIBlueprint

from shoalbook.extensions import get_redis, ping_database
from shoalbook.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Check PostgreSQL and Redis."""
    ping_database()
    get_redis().ping()
    return Health(status="ok")
