"""The assistant's route. It neither stores nor logs the prompt or the context."""

from apiflask import APIBlueprint

from shoalbook.assistant.parser import parse_prompt
from shoalbook.assistant.schemas import AssistantRequest, AssistantResponse

blueprint = APIBlueprint("assistant", __name__)


@blueprint.post("/assistant")
@blueprint.input(AssistantRequest, arg_name="body")
@blueprint.output(AssistantResponse)
def propose_operations(body: AssistantRequest) -> AssistantResponse:
    """Turn a sentence into operations to confirm, or into a question. Changes no data."""
    return parse_prompt(body.prompt, body.context)
