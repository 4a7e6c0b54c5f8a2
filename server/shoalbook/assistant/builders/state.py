"""What earlier clauses of the sentence referred to and changed."""

from collections.abc import Iterable
from dataclasses import dataclass, field

from shoalbook.assistant.catalog import Catalog
from shoalbook.assistant.clauses.clause import Clause, Intent
from shoalbook.assistant.operations import Gender
from shoalbook.assistant.questions import ClarificationError, format_choices
from shoalbook.assistant.spans import Kind, Span

Counts = dict[Gender, int]
GENDERS: tuple[Gender, ...] = ("male", "female", "unsexed")


@dataclass
class SentenceState:
    prompt: str
    catalog: Catalog
    clauses: list[Clause]
    last_intent: Intent | None = None
    last_tank_ids: list[str] = field(default_factory=list)
    last_group_id: str | None = None
    last_group_span: Span | None = None
    # The tank that the last group was in before any move.
    last_source_tank_id: str = ""
    # The fish that "them" refers to, if the last clause counted some.
    last_counts: Counts | None = None
    last_title: str = ""
    changed_counts: dict[str, Counts] = field(default_factory=dict)
    changed_tank_ids: dict[str, str] = field(default_factory=dict)

    @property
    def is_tank_topic(self) -> bool:
        """Whether the sentence opens with a tank that its clauses are about: "In A1, …"."""
        first = self.clauses[0].spans[0]
        tank = first if first.kind is Kind.TANK else first.find_following(Kind.ARTICLE)
        return tank.kind is Kind.TANK and (first.text == "in" or tank.following.label == "colon")

    def get_counts(self, group_id: str) -> Counts:
        """Return the group's counts after the earlier clauses. The caller may change them."""
        group = self.catalog.groups[group_id]
        initial: Counts = {"male": group.male, "female": group.female, "unsexed": group.unsexed}
        return self.changed_counts.setdefault(group_id, initial)

    def remove_fish(self, group_id: str, counts: Counts) -> None:
        available = self.get_counts(group_id)
        for gender, count in counts.items():
            available[gender] -= count

    def get_tank_id(self, group_id: str) -> str:
        return self.changed_tank_ids.get(group_id) or self.catalog.groups[group_id].tank_id

    def get_tank_name(self, tank_id: str) -> str:
        tank = self.catalog.tanks.get(tank_id)
        return tank.name if tank else "another tank"

    def describe_group(self, group_id: str) -> str:
        tank_name = self.get_tank_name(self.get_tank_id(group_id))
        return f"{self.catalog.get_group_name(group_id)} in {tank_name}"

    def get_source_text(self, spans: list[Span]) -> str:
        return self.prompt[spans[0].start : spans[-1].end] if spans else ""

    def create_unclear_error(self, span: Span) -> ClarificationError:
        return ClarificationError("unclear_part", text=self.get_source_text([span]))

    def create_ambiguous_tank_error(self, tank_ids: Iterable[str]) -> ClarificationError:
        names = list(map(self.get_tank_name, tank_ids))
        return ClarificationError("ambiguous_tank", choices=format_choices(names))


def capitalize_first(text: str) -> str:
    return text[:1].upper() + text[1:]
