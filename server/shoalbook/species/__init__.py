"""Species lookup over a bundled table."""

from shoalbook.species.routes import blueprint

__all__ = ["blueprint"]
