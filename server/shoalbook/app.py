"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from redis import Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from shoalbook import assistant, health, species
from shoalbook.auth.tokens import TOKEN_LIFETIME, jwt
from shoalbook.config import Settings, load_settings
from shoalbook.errors import register_error_handlers
from shoalbook.extensions import db, migrate
from shoalbook.rate_limits import limit_open_route, limiter

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BYTES = 2 * 1024 * 1024
DEPENDENCY_TIMEOUT_SECONDS = 3

limit_open_route(species.blueprint)
limit_open_route(assistant.blueprint)


def create_api() -> APIFlask:
    """Create an application that has the routes and no connections."""
    app = APIFlask("shoalbook", title="Shoalbook API", version="1", enable_openapi=False)
    for feature in (health, species, assistant):
        app.register_blueprint(feature.blueprint)
    register_error_handlers(app)
    return app


def create_app(settings: Settings | None = None) -> APIFlask:
    """Create the application, by default from the environment's settings."""
    settings = settings or load_settings()
    redis = Redis.from_url(
        str(settings.redis_url),
        socket_timeout=DEPENDENCY_TIMEOUT_SECONDS,
        socket_connect_timeout=DEPENDENCY_TIMEOUT_SECONDS,
    )
    app = create_api()
    app.extensions.update(settings=settings, redis=redis)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "connect_args": {"connect_timeout": DEPENDENCY_TIMEOUT_SECONDS},
            "hide_parameters": True,
        },
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=TOKEN_LIFETIME,
        RATELIMIT_STORAGE_URI=str(settings.redis_url),
        RATELIMIT_STORAGE_OPTIONS={"connection_pool": redis.connection_pool},
        RATELIMIT_KEY_PREFIX=settings.redis_key_prefix,
    )
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    jwt.init_app(app)
    limiter.init_app(app)
    if settings.allowed_origins:
        CORS(app, origins=settings.allowed_origins, expose_headers=["Retry-After"], max_age=600)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app
