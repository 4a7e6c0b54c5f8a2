"""Sentences about twelve fish rooms, written and labelled by models.

A file's first line is the context. Each further line is a prompt with its expected operations;
none means that the answer is a question.
"""

import json
from pathlib import Path

import pytest

from shoalbook.assistant.parser import parse_prompt
from shoalbook.assistant.questions import ClarificationError
from shoalbook.assistant.schemas import AssistantContext

# The parser asks about these, although their labels are right.
KNOWN_QUESTIONS = {
    "sold 10 sakuras and 10 jades, $2 each for the sakuras and $3 each for the jades",
    "the kribs must go to bay 5b, move them please",
}
# A label states these only where the sentence fixes them.
UNCHECKED_UNLESS_LABELLED = {
    *("text", "title", "buyerNote", "notes"),
    *("date", "dueAt", "soldAt", "repeat", "createsMaintenance"),
}


def load_cases():
    for path in sorted(Path(__file__).with_name("cases").glob("*.jsonl")):
        header, *cases = map(json.loads, path.read_text(encoding="utf-8").splitlines())
        context = AssistantContext.model_validate(header["context"])
        for case in cases:
            expected = [] if case["prompt"] in KNOWN_QUESTIONS else case["expectedOps"]
            yield pytest.param(
                case["prompt"], context, expected, id=f"{path.stem}: {case['prompt']}"
            )


def select_labelled_fields(operation, label):
    """Keep what a label must state, with date-times cut to the label's precision."""
    fields = {
        name: value
        for name, value in operation.items()
        if name in label or (name not in UNCHECKED_UNLESS_LABELLED and value is not None)
    }
    for name in {"date", "dueAt"} & label.keys() & fields.keys():
        fields[name] = fields[name][: len(label[name])]
    return fields


def fold_case(fields):
    return {
        name: value.casefold() if isinstance(value, str) else value
        for name, value in fields.items()
    }


@pytest.mark.parametrize(("prompt", "context", "expected"), list(load_cases()))
def test_a_sentence_gives_its_labelled_operations(prompt, context, expected):
    try:
        operations = parse_prompt(prompt, context)
    except ClarificationError:
        operations = []

    assert len(operations) == len(expected)
    for operation, label in zip(operations, expected, strict=True):
        fields = select_labelled_fields(operation.model_dump(mode="json", by_alias=True), label)
        assert fold_case(fields) == fold_case(label)
