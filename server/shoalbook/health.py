"""The readiness check for load balancers."""

from typing import Literal

from apiflask import APIBlueprint
from sqlalchemy import select

from shoalbook.extensions import db, get_redis
from shoalbook.schemas import ApiModel

blueprint = APIBlueprint("health", __name__)


class Health(ApiModel):
    status: Literal["ok"]


@blueprint.get("/health")
@blueprint.output(Health)
def get_health() -> Health:
    """Check PostgreSQL and Redis."""
    db.session.execute(select(1))
    get_redis().ping()
    return Health(status="ok")
