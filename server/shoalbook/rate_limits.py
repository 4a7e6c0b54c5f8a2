"""Fixed-window rate limits. Counters are in Redis, so all processes share them."""

import math
import time
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache
from ipaddress import IPv6Address, IPv6Network
from threading import Lock

from flask import Flask, current_app, request
from limits import parse_many
from limits.storage import RedisStorage
from redis import Redis

from shoalbook.config import Settings, get_settings
from shoalbook.errors import DEPENDENCY_NAMES, ApiError

IPV6_SUBSCRIBER_PREFIX_LENGTH = 64
BATCH_SIZE = 10
MIN_REMAINING_COUNT_FOR_BATCH = 100
MAX_BATCH_COUNT = 10_000

parse_limits = cache(parse_many)


class RateLimiter:
    def __init__(self, storage: RedisStorage) -> None:
        self.storage = storage
        self.unreported_counts: dict[tuple[str, str], int] = {}
        self.lock = Lock()

    def count_requests(self, limits: str, scope: str, key: str, request_count: int = 1) -> int:
        """Return how many requests remain under `limits`, or raise a 429 `ApiError`."""
        remaining_counts = []
        for limit in parse_limits(limits):
            counter_key = limit.key_for(scope, key)
            total = self.storage.incr(counter_key, limit.get_expiry(), amount=request_count)
            if total > limit.amount:
                delay = max(1, math.ceil(self.storage.get_expiry(counter_key) - time.time()))
                message = f"{scope} limit of {limit} exceeded"
                raise ApiError(429, "rate_limited", message, {"Retry-After": str(delay)})
            remaining_counts.append(limit.amount - total)
        return min(remaining_counts)

    def refund_request(self, limits: str, scope: str, key: str) -> None:
        for limit in parse_limits(limits):
            self.storage.incr(limit.key_for(scope, key), limit.get_expiry(), amount=-1)

    def count_request_in_batch(self, limits: str, scope: str, key: str) -> None:
        """Count one request. While `key` is far from its limit, only one in a batch calls Redis.

        The limit can be exceeded by less than `BATCH_SIZE` for each other process.
        """
        with self.lock:
            unreported_count = self.unreported_counts.pop((scope, key), None)
            request_count = (unreported_count or 0) + 1
            if unreported_count is not None and request_count < BATCH_SIZE:
                self.unreported_counts[scope, key] = request_count
                return
        if self.count_requests(limits, scope, key, request_count) >= MIN_REMAINING_COUNT_FOR_BATCH:
            with self.lock:
                if len(self.unreported_counts) >= MAX_BATCH_COUNT:
                    self.unreported_counts.clear()
                self.unreported_counts.setdefault((scope, key), 0)


def init_rate_limits(app: Flask, settings: Settings, redis: Redis) -> None:
    storage = RedisStorage(
        str(settings.redis_url),
        connection_pool=redis.connection_pool,
        key_prefix=f"{settings.redis_key_prefix}:limits",
    )
    app.extensions["rate_limiter"] = RateLimiter(storage)


def get_rate_limiter() -> RateLimiter:
    limiter: RateLimiter = current_app.extensions["rate_limiter"]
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


def enforce_rate_limit(limits: str, scope: str, key: str) -> None:
    """Count one request against each of `limits`, such as "5/hour;20/day", or respond with 429."""
    get_rate_limiter().count_requests(limits, scope, key)


@contextmanager
def enforce_refundable_rate_limit(limits: str, scope: str, key: str) -> Iterator[None]:
    """Enforce `limits`, and refund the request if a dependency's outage fails the block."""
    enforce_rate_limit(limits, scope, key)
    try:
        yield
    except tuple(DEPENDENCY_NAMES):
        get_rate_limiter().refund_request(limits, scope, key)
        raise


def limit_open_route() -> None:
    """Limit a blueprint that needs no token. A Redis call costs more than a species search."""
    if request.method != "OPTIONS":
        get_rate_limiter().count_request_in_batch(
            get_settings().rate_limit_open_routes, str(request.blueprint), get_client_address()
        )
