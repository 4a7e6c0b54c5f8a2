"""The request and response bodies of `POST /assistant`, with their limits."""

from typing import Annotated, Literal
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, Field, field_validator

from shoalbook.assistant.operations import (
    MAX_PROMPT_LENGTH,
    CapacityUnit,
    Count,
    Operation,
    RecordId,
)
from shoalbook.schemas import ApiModel

MAX_ROOM_COUNT = 200
MAX_TANK_COUNT = 500
MAX_GROUP_COUNT = 5000
MAX_PHOTO_COUNT = 5000
MAX_OPERATION_COUNT = 500
SUPPORTED_YEARS = range(2000, 2200)

RecordName = Annotated[str, Field(max_length=200)]


class AssistantRoom(ApiModel):
    id: RecordId
    name: RecordName


class AssistantTank(ApiModel):
    id: RecordId
    name: RecordName
    room_id: RecordId | None = None


class AssistantGroup(ApiModel):
    id: RecordId
    tank_id: RecordId
    common_name: RecordName
    variant: RecordName = ""
    age_class: Literal["fry", "juvenile", "adult"]
    male: Count
    female: Count
    unsexed: Count


class AssistantPhoto(ApiModel):
    id: RecordId
    owner_type: Literal["tank", "stock", "log"]
    owner_id: RecordId
    caption: Annotated[str, Field(max_length=1000)] = ""
    taken_at: AwareDatetime


class AssistantContext(ApiModel):
    """The ids, names and counts that a sentence can refer to."""

    now: AwareDatetime
    time_zone: Annotated[str, Field(max_length=64, description="An IANA time zone name.")]
    temperature_unit: Literal["C", "F"]
    capacity_unit: CapacityUnit
    rooms: Annotated[list[AssistantRoom], Field(max_length=MAX_ROOM_COUNT)]
    tanks: Annotated[list[AssistantTank], Field(max_length=MAX_TANK_COUNT)]
    groups: Annotated[list[AssistantGroup], Field(max_length=MAX_GROUP_COUNT)]
    photos: Annotated[list[AssistantPhoto], Field(max_length=MAX_PHOTO_COUNT)]

    @field_validator("now")
    @classmethod
    def validate_year(cls, now: AwareDatetime) -> AwareDatetime:
        if now.year not in SUPPORTED_YEARS:
            raise ValueError(f"year must be from {SUPPORTED_YEARS[0]} to {SUPPORTED_YEARS[-1]}")
        return now

    @field_validator("time_zone")
    @classmethod
    def validate_time_zone(cls, time_zone: str) -> str:
        try:
            ZoneInfo(time_zone)
        except (KeyError, ValueError, OSError) as error:
            raise ValueError("timeZone must be an IANA time zone name") from error
        return time_zone


class AssistantRequest(ApiModel):
    prompt: Annotated[str, Field(min_length=1, max_length=MAX_PROMPT_LENGTH)]
    context: AssistantContext


class AssistantResponse(ApiModel):
    """Either operations to confirm, or no operations and a question for the keeper."""

    proposed_ops: Annotated[
        list[Annotated[Operation, Field(discriminator="op")]],
        Field(max_length=MAX_OPERATION_COUNT),
    ]
    question: str | None
