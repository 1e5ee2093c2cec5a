"""Generates the complaints of a sample model year, with no narrative twice on a page."""

from collections.abc import Iterator, Sequence
from itertools import cycle
from random import Random
from typing import TypeVar

from dev.sources.records import DATA_DIRECTORY, Record, read_toml
from dev.sources.vehicles import ConditionalRecord, SampleModel

PAGE_SIZE = 25
TOP_TOPIC_WEIGHT = 32
FOLLOW_UP_RATE = 0.7

Item = TypeVar("Item")


class Narrative(ConditionalRecord):
    components: str
    summary: str
    is_crash: bool = False
    is_fire: bool = False
    injury_count: int = 0
    death_count: int = 0


class Topic(ConditionalRecord):
    components: str
    weight: float
    narratives: list[str]


class IncidentGroup(Record):
    rate: float
    incidents: list[Narrative]


TOPICS = {
    path.stem: Topic.model_validate(read_toml(path))
    for path in sorted((DATA_DIRECTORY / "narratives").glob("*.toml"))
}
INCIDENT_GROUPS = {
    name: IncidentGroup.model_validate(fields)
    for name, fields in read_toml(DATA_DIRECTORY / "incidents.toml").items()
}
FOLLOW_UPS: list[str] = read_toml(DATA_DIRECTORY / "follow_ups.toml")["sentences"]


def cycle_shuffled(items: Sequence[Item], random: Random) -> Iterator[Item]:
    return cycle(random.sample(items, len(items)))


def list_pools(model: SampleModel, year: int) -> dict[str, list[Narrative]]:
    """Return the narratives that fit the model year, by topic or incident group."""
    return {
        name: [Narrative(components=topic.components, summary=text) for text in topic.narratives]
        for name, topic in TOPICS.items()
        if topic.is_applicable(model, year)
    } | {
        name: [incident for incident in group.incidents if incident.is_applicable(model, year)]
        for name, group in INCIDENT_GROUPS.items()
    }


def choose_pool_names(
    model: SampleModel, total_count: int, pools: dict[str, list[Narrative]], random: Random
) -> list[str]:
    """Return one pool name for each complaint. A pool smaller than a page is used at most once."""
    weights = {
        name: TOP_TOPIC_WEIGHT
        if name == model.top_topic
        else topic.weight * random.uniform(0.6, 1.4)
        for name, topic in TOPICS.items()
        if name in pools
    }
    rates = {name: weight / sum(weights.values()) for name, weight in weights.items()}
    rates |= {name: group.rate for name, group in INCIDENT_GROUPS.items()}
    large_topics = [name for name in weights if len(pools[name]) >= PAGE_SIZE]
    names: list[str] = []
    for name, rate in rates.items():
        if name not in large_topics:
            limit = total_count if len(pools[name]) >= PAGE_SIZE else len(pools[name])
            names += [name] * min(int(total_count * rate), limit)
    large_weights = [weights[name] for name in large_topics]
    names += random.choices(large_topics, large_weights, k=total_count - len(names))
    return random.sample(names, total_count)


def generate_narratives(model: SampleModel, year: int, random: Random) -> Iterator[Narrative]:
    complaint_count, _ = model.counts[year]
    pools = list_pools(model, year)
    iterators = {name: cycle_shuffled(pool, random) for name, pool in pools.items()}
    follow_ups = cycle_shuffled(FOLLOW_UPS, random)
    for name in choose_pool_names(model, complaint_count, pools, random):
        narrative = next(iterators[name])
        if name in TOPICS and random.random() < FOLLOW_UP_RATE:
            follow_up = next(follow_ups).format(
                mileage=f"{random.randrange(9, 70) * 1000:,}",
                cost=f"{random.randrange(8, 50) * 50:,}",
            )
            narrative = narrative.model_copy(update={"summary": f"{narrative.summary} {follow_up}"})
        yield narrative
