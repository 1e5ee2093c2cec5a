"""The switches that make a stand-in source slow, failing or empty."""

import asyncio
from typing import Annotated, Literal

from fastapi import Depends, Request
from fastapi.params import Depends as Dependency
from pydantic import BaseModel

Fault = Literal["none", "delay", "error", "empty"]

# Long enough to inspect a loading state, and within the 10 s deadline of a section.
DELAY_SECONDS = 3.0


class Faults(BaseModel):
    vin: Fault
    recalls: Fault
    complaints: Fault
    ratings: Fault
    fuel: Fault


NO_FAULTS = Faults(vin="none", recalls="none", complaints="none", ratings="none", fuel="none")


class SimulatedOutageError(Exception):
    """Answered with HTTP 500 and an HTML body."""


async def get_faults(request: Request) -> Faults:
    faults: Faults = request.app.state.faults
    return faults


CurrentFaults = Annotated[Faults, Depends(get_faults)]


def inject_fault(source_name: str) -> Dependency:
    """Return a route dependency that delays or fails as the switch `source_name` says.

    Only the route with a section's data takes it, because several sections share the name lists.
    """

    async def apply_fault(faults: CurrentFaults) -> None:
        fault = getattr(faults, source_name)
        if fault == "delay":
            await asyncio.sleep(DELAY_SECONDS)
        elif fault == "error":
            raise SimulatedOutageError(source_name)

    return Dependency(apply_fault)
