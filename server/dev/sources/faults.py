"""The switches that make a stand-in source slow, failing or empty."""

import asyncio
from contextlib import suppress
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


class FaultSwitches:
    def __init__(self) -> None:
        self.faults = NO_FAULTS
        self._changed = asyncio.Event()

    def set_faults(self, faults: Faults) -> None:
        """Replace the switches, and end the delay of the requests in flight."""
        self.faults = faults
        self._changed.set()
        self._changed = asyncio.Event()

    async def apply_fault(self, source_name: str) -> None:
        if getattr(self.faults, source_name) == "delay":
            with suppress(TimeoutError):
                await asyncio.wait_for(self._changed.wait(), DELAY_SECONDS)
        if getattr(self.faults, source_name) == "error":
            raise SimulatedOutageError(source_name)


async def get_switches(request: Request) -> FaultSwitches:
    switches: FaultSwitches = request.app.state.fault_switches
    return switches


Switches = Annotated[FaultSwitches, Depends(get_switches)]


async def get_faults(switches: Switches) -> Faults:
    return switches.faults


CurrentFaults = Annotated[Faults, Depends(get_faults)]


def inject_fault(source_name: str) -> Dependency:
    """Return a route dependency that delays or fails as the switch `source_name` says.

    Only the route with a section's data takes it, because several sections share the name lists.
    """

    async def apply_fault(switches: Switches) -> None:
        await switches.apply_fault(source_name)

    return Dependency(apply_fault)
