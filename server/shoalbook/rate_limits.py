"""Rate limits. Counters are in Redis, so all processes share them."""

from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from shoalbook.config import get_settings

limiter = Limiter(get_remote_address)

limit_open_route = limiter.limit(lambda: get_settings().rate_limit_open_routes)
