"""The assistant's route. It neither stores nor logs the prompt or the context."""

from apiflask import APIBlueprint

from shoalbook.assistant.language_model import request_operations
from shoalbook.assistant.parser import parse_prompt
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.schemas import AssistantRequest, AssistantResponse
from shoalbook.auth.tokens import get_optional_account_id
from shoalbook.config import get_settings
from shoalbook.extensions import db

blueprint = APIBlueprint("assistant", __name__)

# The parser failed to read these sentences. It read the others, and they need the keeper's answer.
UNREAD_CODES = frozenset({"not_understood", "unclear_part"})


@blueprint.post("/assistant")
@blueprint.input(AssistantRequest, arg_name="body")
@blueprint.output(AssistantResponse)
def propose_operations(body: AssistantRequest) -> AssistantResponse:
    """Turn a sentence into operations to confirm, or into a question. Changes no data."""
    is_signed_in = get_optional_account_id() is not None
    try:
        return AssistantResponse(
            proposed_ops=parse_prompt(body.prompt, body.context), question=None
        )
    except ClarificationError as error:
        code, question = error.code, error.question
    settings = get_settings()
    if is_signed_in and settings.assistant_base_url and code in UNREAD_CODES:
        # Return the token check's database connection to the pool before the wait.
        db.session.close()
        if operations := request_operations(body, settings):
            return AssistantResponse(proposed_ops=operations, question=None)
    return AssistantResponse(proposed_ops=[], question=question)
