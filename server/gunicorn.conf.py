"""gunicorn reads this from the working directory. WEB_CONCURRENCY sets the process count."""

import gc

wsgi_app = "shoalbook.app:create_app()"
worker_class = "gthread"
# Up to MAX_LIVE_CONNECTIONS of these threads hold a WebSocket; the others serve requests.
threads = 32
graceful_timeout = 10
# The default control socket path is shared by every gunicorn of a user.
control_socket_disable = True


def post_worker_init(_worker: object) -> None:
    """Exclude start-up objects from garbage collection, which paused requests to scan them."""
    gc.collect()
    gc.freeze()
