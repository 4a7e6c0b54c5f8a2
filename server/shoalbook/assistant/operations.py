"""The ten operations that the assistant may propose."""

from datetime import date
from typing import Annotated, Literal

from pydantic import AwareDatetime, ConfigDict, Field
from pydantic.json_schema import JsonSchemaValue

from shoalbook.schemas import ApiModel

MAX_COUNT = 1_000_000
MAX_PROMPT_LENGTH = 1000
MAX_NAME_LENGTH = 60

RecordId = Annotated[str, Field(min_length=1, max_length=64)]
Count = Annotated[int, Field(ge=0, le=MAX_COUNT)]
Name = Annotated[str, Field(min_length=1, max_length=MAX_NAME_LENGTH)]
FreeText = Annotated[str, Field(max_length=MAX_PROMPT_LENGTH)]
Celsius = Annotated[float, Field(ge=0, le=40)]
PartsPerMillion = Annotated[float, Field(ge=0, le=1000)]

Gender = Literal["male", "female", "unsexed"]
CapacityUnit = Literal["L", "USgal"]
BreedingEvent = Literal["spawn", "eggs", "hatch", "freeSwimming", "fryCount"]
RepeatRule = Literal["none", "daily", "weekly", "everyNDays"]


def require_all_properties(schema: JsonSchemaValue) -> None:
    schema["required"] = list(schema["properties"])


class OperationModel(ApiModel):
    # A response carries every field, null where unstated, so generated types have no optional key.
    model_config = ConfigDict(json_schema_extra=require_all_properties)


class CreateRoomOp(OperationModel):
    """Create a room."""

    op: Literal["createRoom"] = "createRoom"
    name: Name


class UpdateTankOp(OperationModel):
    """Change a tank's settings. A null field is unchanged; `notes` is appended."""

    op: Literal["updateTank"] = "updateTank"
    tank_id: RecordId
    name: Name | None = None
    room_id: RecordId | None = None
    capacity_value: Annotated[float, Field(gt=0, le=100_000)] | None = None
    capacity_unit: CapacityUnit | None = None
    lighting_type: Name | None = None
    lighting_watts: Annotated[float, Field(ge=0, le=10_000)] | None = None
    photoperiod_h: Annotated[float, Field(ge=0, le=24)] | None = None
    temp_min_c: Celsius | None = None
    temp_max_c: Celsius | None = None
    notes: FreeText | None = None


class MoveStockOp(OperationModel):
    """Move fish of one group to another tank."""

    op: Literal["moveStock"] = "moveStock"
    group_id: RecordId
    to_tank_id: RecordId
    male: Count
    female: Count
    unsexed: Count


class ChangeGenderOp(OperationModel):
    """Move `count` fish between two gender buckets of one group."""

    op: Literal["changeGender"] = "changeGender"
    group_id: RecordId
    from_gender: Gender
    to_gender: Gender
    count: Annotated[int, Field(ge=1, le=MAX_COUNT)]


class MarkSoldOp(OperationModel):
    """Record a sale. `price` is the total, or null when the sentence states none."""

    op: Literal["markSold"] = "markSold"
    group_id: RecordId
    male: Count
    female: Count
    unsexed: Count
    price: Annotated[float, Field(ge=0, le=1_000_000_000)] | None = None
    buyer_note: FreeText = ""
    sold_at: date


class AddLogOp(OperationModel):
    """Log a note, or maintenance: a water change, readings or cleaning."""

    op: Literal["addLog"] = "addLog"
    tank_id: RecordId
    type: Literal["maintenance", "note"]
    date: AwareDatetime
    text: FreeText = ""
    water_change_pct: Annotated[float, Field(gt=0, le=100)] | None = None
    ph: Annotated[float, Field(ge=0, le=14)] | None = None
    ammonia_ppm: PartsPerMillion | None = None
    nitrite_ppm: PartsPerMillion | None = None
    nitrate_ppm: PartsPerMillion | None = None
    temp_c: Celsius | None = None


class AddReminderOp(OperationModel):
    """Add a reminder. `everyN` is set only when `repeat` is `everyNDays`."""

    op: Literal["addReminder"] = "addReminder"
    tank_id: RecordId | None = None
    title: Annotated[str, Field(min_length=1, max_length=120)]
    due_at: AwareDatetime
    repeat: RepeatRule = "none"
    every_n: Annotated[int, Field(ge=1, le=365)] | None = None
    creates_maintenance: bool = False


class AddBreedingOp(OperationModel):
    """Log a breeding observation of a group in its tank."""

    op: Literal["addBreeding"] = "addBreeding"
    tank_id: RecordId
    group_id: RecordId
    event: BreedingEvent
    count: Count | None = None
    date: AwareDatetime


class AttachPhotoOp(OperationModel):
    """Attach a photo, which the app asks for on confirmation, to a tank or a group."""

    op: Literal["attachPhoto"] = "attachPhoto"
    owner_type: Literal["tank", "stock"]
    owner_id: RecordId


class DeletePhotoOp(OperationModel):
    """Delete a photo."""

    op: Literal["deletePhoto"] = "deletePhoto"
    photo_id: RecordId


Operation = (
    CreateRoomOp
    | UpdateTankOp
    | MoveStockOp
    | ChangeGenderOp
    | MarkSoldOp
    | AddLogOp
    | AddReminderOp
    | AddBreedingOp
    | AttachPhotoOp
    | DeletePhotoOp
)
