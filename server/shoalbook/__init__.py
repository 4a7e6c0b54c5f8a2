"""Shoalbook's HTTP API. `shoalbook.app.create_app` is the entry point."""
