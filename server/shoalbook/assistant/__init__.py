"""Turns a keeper's sentence into proposed operations. docs/assistant.md describes the stages."""

from shoalbook.assistant.routes import blueprint

__all__ = ["blueprint"]
