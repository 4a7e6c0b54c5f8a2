"""Runs the parser's stages."""

from shoalbook.assistant.builders.build import build_operations
from shoalbook.assistant.builders.state import SentenceState
from shoalbook.assistant.catalog import Catalog
from shoalbook.assistant.clauses.ellipsis import complete_clauses
from shoalbook.assistant.clauses.free_text import extract_free_text
from shoalbook.assistant.clauses.split import split_clauses
from shoalbook.assistant.operations import Operation
from shoalbook.assistant.recognition.recognize import recognize_spans
from shoalbook.assistant.schemas import AssistantContext


def parse_prompt(prompt: str, context: AssistantContext) -> list[Operation]:
    """Return at least one operation, or raise `ClarificationError`."""
    catalog = Catalog(context)
    spans = extract_free_text(recognize_spans(prompt, catalog), prompt)
    clauses = complete_clauses(split_clauses(spans))
    return build_operations(SentenceState(prompt, catalog, clauses))
