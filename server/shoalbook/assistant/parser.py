"""Runs the parser's stages."""

from shoalbook.assistant.schemas import AssistantContext, AssistantResponse


def parse_prompt(prompt: str, context: AssistantContext) -> AssistantResponse:
    return AssistantResponse(proposed_ops=[], question="What would you like to record?")
