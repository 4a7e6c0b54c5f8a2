"""The application factory."""

from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from flask_mail import Mail
from redis import Redis
from werkzeug.middleware.proxy_fix import ProxyFix

from shoalbook import assistant, health, species
from shoalbook.auth import routes as auth
from shoalbook.auth.tokens import init_tokens
from shoalbook.config import DEPENDENCY_TIMEOUT_SECONDS, Settings, load_settings
from shoalbook.databases import create_configured_database
from shoalbook.errors import register_error_handlers
from shoalbook.extensions import db, migrate
from shoalbook.jobs import init_jobs
from shoalbook.json_provider import PydanticJsonProvider
from shoalbook.listings import routes as listings
from shoalbook.live import init_live_updates
from shoalbook.photos import routes as photos
from shoalbook.rate_limits import init_rate_limits, limit_open_route
from shoalbook.storefront import routes as storefront

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_JSON_BYTES = 4 * 1024 * 1024

for open_feature in (species, assistant):
    open_feature.blueprint.before_request(limit_open_route)


def create_api() -> APIFlask:
    """Create an application that has the routes and no connections."""
    app = APIFlask("shoalbook", title="Shoalbook API", version="1", enable_openapi=False)
    app.json = PydanticJsonProvider(app)
    for feature in (health, auth, listings, photos, storefront, species, assistant):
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
    engine_options = {
        "connect_args": {"connect_timeout": DEPENDENCY_TIMEOUT_SECONDS, "tcp_user_timeout": 10_000},
        "hide_parameters": True,
        "max_overflow": 0,
        "pool_timeout": 10,
    }
    app = create_api()
    app.extensions.update(settings=settings, redis=redis)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_JSON_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={"pool_pre_ping": True, **engine_options},
        SQLALCHEMY_BINDS={
            "autocommit": {
                "url": settings.sqlalchemy_url,
                "isolation_level": "AUTOCOMMIT",
                "pool_reset_on_return": None,
                **engine_options,
            }
        },
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password and settings.mail_password.get_secret_value(),
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
    )
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    init_tokens(app)
    app.cli.add_command(create_configured_database)
    Mail(app)
    init_rate_limits(app, settings, redis)
    init_jobs(app, settings)
    init_live_updates(app, settings)
    if settings.allowed_origins:
        CORS(app, origins=settings.allowed_origins, expose_headers=["Retry-After"], max_age=600)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app
