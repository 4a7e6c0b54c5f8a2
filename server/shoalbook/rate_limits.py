"""Rate limits. Counters are in Redis, so all processes share them."""

import math
import time
from functools import cache
from ipaddress import IPv6Address, IPv6Network

from flask import Flask, current_app, request
from limits import RateLimitItem, parse_many
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis

from shoalbook.config import Settings, get_settings
from shoalbook.errors import ApiError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64

parse_limits = cache(parse_many)


def init_rate_limits(app: Flask, settings: Settings, redis: Redis) -> None:
    storage = RedisStorage(
        str(settings.redis_url),
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    app.extensions["rate_limiter"] = FixedWindowRateLimiter(storage)


def get_rate_limiter() -> FixedWindowRateLimiter:
    limiter: FixedWindowRateLimiter = current_app.extensions["rate_limiter"]
    return limiter


def get_client_address() -> str:
    """Return the caller's IPv4 address, or its IPv6 network, within which it can pick any."""
    address = request.remote_addr or ""
    # Some proxies append the client's port: "192.0.2.1:5000", "[2001:db8::1]:5000".
    if address.count(":") < 2:
        return address.partition(":")[0]
    address = address.partition("]")[0].removeprefix("[")
    network = IPv6Network((address, IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False)
    return str(IPv6Address(address).ipv4_mapped or network)


def create_rate_limit_error(limit: RateLimitItem, scope: str, key: str) -> ApiError:
    reset_time = get_rate_limiter().get_window_stats(limit, scope, key).reset_time
    headers = {"Retry-After": str(max(1, math.ceil(reset_time - time.time())))}
    return ApiError(429, "rate_limited", f"{scope} limit of {limit} exceeded", headers)


def enforce_rate_limit(limits: str, scope: str, key: str) -> None:
    """Count one request against each of `limits`, such as "5/hour;20/day", or respond with 429."""
    for limit in parse_limits(limits):
        if not get_rate_limiter().hit(limit, scope, key):
            raise create_rate_limit_error(limit, scope, key)


def limit_open_route() -> None:
    """Limit a blueprint that needs no token, per client address."""
    if request.method != "OPTIONS":
        scope = str(request.blueprint)
        enforce_rate_limit(get_settings().rate_limit_open_routes, scope, get_client_address())
