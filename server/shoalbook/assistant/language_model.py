"""Asks the operator's chat-completions endpoint about a sentence that the parser could not read."""

import asyncio
import logging
from typing import Annotated, get_args

import httpx
from pydantic import BaseModel, Field, TypeAdapter, ValidationError

from shoalbook.assistant.operations import Operation
from shoalbook.assistant.schemas import MAX_OPERATION_COUNT, AssistantContext, AssistantRequest
from shoalbook.config import Settings

logger = logging.getLogger(__name__)

# The deadline of the whole exchange. The app's own timeout is 15 seconds.
TIMEOUT_SECONDS = 10.0

INSTRUCTIONS = """\
You turn an aquarium keeper's sentence into tool calls, one for each change, in order.
The user message is JSON: `prompt` is the sentence and `context` holds the keeper's records.
Use only ids from the context. Call no tool at all if any part is ambiguous, lacks a needed
value, is a question, a negation or a plan, or asks for something that no tool does.
A pair is 1 male and 1 female; a trio is 1 male and 2 females. A move with no quantity takes the
whole group. Prices are totals. Temperatures are Celsius; a stated one with no unit is in
`temperatureUnit`. Date-times carry the offset of `timeZone` and default to `now`.
"""

OPERATION_ADAPTER: TypeAdapter[Operation] = TypeAdapter(
    Annotated[Operation, Field(discriminator="op")]
)
TOOLS = [
    {
        "type": "function",
        "function": {
            "name": model.model_fields["op"].default,
            "description": model.__doc__,
            "parameters": model.model_json_schema(),
        },
    }
    for model in get_args(Operation)
]
ARGUMENTS_ADAPTER = TypeAdapter(dict[str, object])


class FunctionCall(BaseModel):
    name: str
    arguments: str


class ToolCall(BaseModel):
    function: FunctionCall


class CompletionMessage(BaseModel):
    tool_calls: Annotated[list[ToolCall], Field(max_length=MAX_OPERATION_COUNT)] | None = None


class CompletionChoice(BaseModel):
    message: CompletionMessage


class Completion(BaseModel):
    choices: Annotated[list[CompletionChoice], Field(min_length=1)]


async def post_completion(request: AssistantRequest, settings: Settings) -> bytes:
    key = settings.assistant_api_key
    body = {
        "model": settings.assistant_model,
        "messages": [
            {"role": "system", "content": INSTRUCTIONS},
            {"role": "user", "content": request.model_dump_json(by_alias=True)},
        ],
        "tools": TOOLS,
    }
    # The timeouts of httpx apply to each read, so a slow stream needs `asyncio.timeout`.
    async with asyncio.timeout(TIMEOUT_SECONDS), httpx.AsyncClient(timeout=None) as client:
        response = await client.post(
            f"{str(settings.assistant_base_url).rstrip('/')}/chat/completions",
            headers={"Authorization": f"Bearer {key.get_secret_value()}"} if key else {},
            json=body,
        )
    return response.raise_for_status().content


def has_known_ids(operation: Operation, context: AssistantContext) -> bool:
    tank_ids = {tank.id for tank in context.tanks}
    group_ids = {group.id for group in context.groups}
    fields = dict(operation)
    ids_by_field = {
        "tank_id": tank_ids,
        "to_tank_id": tank_ids,
        "group_id": group_ids,
        "room_id": {room.id for room in context.rooms},
        "photo_id": {photo.id for photo in context.photos},
        "owner_id": tank_ids if fields.get("owner_type") == "tank" else group_ids,
    }
    return all(fields.get(name) in {*ids, None} for name, ids in ids_by_field.items())


def request_operations(request: AssistantRequest, settings: Settings) -> list[Operation]:
    """Return the model's operations, or none if the request fails or any of them is invalid."""
    try:
        completion = Completion.model_validate_json(asyncio.run(post_completion(request, settings)))
        operations = [
            OPERATION_ADAPTER.validate_python(
                ARGUMENTS_ADAPTER.validate_json(call.function.arguments)
                | {"op": call.function.name}
            )
            for call in completion.choices[0].message.tool_calls or []
        ]
    except (httpx.HTTPError, TimeoutError, ValidationError) as error:
        # Only the type is logged: the message may quote the sentence.
        logger.warning("language model request failed: %s", type(error).__name__)
        return []
    return operations if all(has_known_ids(item, request.context) for item in operations) else []
