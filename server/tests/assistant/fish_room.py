"""A fish room for the assistant's tests. It is Wednesday 17 March 2027, 14:20 in London."""

import pytest

from shoalbook.assistant.catalog import Catalog
from shoalbook.assistant.parser import parse_prompt
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.recognition.recognize import recognize_spans
from shoalbook.assistant.schemas import AssistantContext

TANK_NAMES_BY_ROOM = {
    "Shed": ["Tank 1", "Tank 2", "Tank 12", "Rack A1", "Rack A10", "Grow Out A", "Grow Out B"],
    "Lounge": ["180 Display", "Hospital"],
}
GROUP_FIELDS = ("id", "tankId", "commonName", "variant", "ageClass", "male", "female", "unsexed")
GROUPS = [
    ("mollies", "Tank 1", "Molly", "Black", "adult", 4, 10, 6),
    ("kribs", "Tank 2", "Kribensis", "", "adult", 1, 1, 0),
    ("platies", "Tank 12", "Platy", "Mickey Mouse", "adult", 5, 9, 12),
    ("plecos", "Rack A1", "Bristlenose Pleco", "Albino", "adult", 1, 2, 0),
    ("young plecos", "Grow Out A", "Bristlenose Pleco", "Albino", "juvenile", 0, 0, 44),
    ("l333", "Rack A10", "Hypancistrus", "L333", "adult", 2, 2, 5),
    ("neons", "180 Display", "Neon Tetra", "", "adult", 0, 0, 25),
]
PHOTO_FIELDS = ("id", "ownerType", "ownerId", "caption", "takenAt")
PHOTOS = [
    ("before", "tank", "180 Display", "after water change", "2027-01-02T10:00:00Z"),
    ("scape", "tank", "180 Display", "new scape", "2027-03-16T10:00:00Z"),
    ("cave", "stock", "kribs", "", "2027-02-02T10:00:00Z"),
]

# A room's or tank's id is its name.
CONTEXT = {
    "now": "2027-03-17T14:20:00+00:00",
    "timeZone": "Europe/London",
    "temperatureUnit": "C",
    "capacityUnit": "L",
    "rooms": [{"id": name, "name": name} for name in TANK_NAMES_BY_ROOM],
    "tanks": [
        {"id": name, "name": name, "roomId": room}
        for room, names in TANK_NAMES_BY_ROOM.items()
        for name in names
    ],
    "groups": [dict(zip(GROUP_FIELDS, group, strict=True)) for group in GROUPS],
    "photos": [dict(zip(PHOTO_FIELDS, photo, strict=True)) for photo in PHOTOS],
}


def create_context(**overrides):
    return AssistantContext.model_validate(CONTEXT | overrides)


def recognize(prompt, **overrides):
    return recognize_spans(prompt, Catalog(create_context(**overrides)))


def parse(prompt, **overrides):
    operations = parse_prompt(prompt, create_context(**overrides))
    return [operation.model_dump(mode="json", by_alias=True) for operation in operations]


def parse_fields(prompt, *names, **overrides):
    """Return a tuple of the named fields for each operation."""
    return [tuple(item.get(name) for name in names) for item in parse(prompt, **overrides)]


def get_clarification(prompt, **overrides):
    with pytest.raises(ClarificationError) as raised:
        parse(prompt, **overrides)
    return raised.value
