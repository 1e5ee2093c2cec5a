"""The routes behind the app's dev banner. The production app does not have them."""

from fastapi import APIRouter

from dev.reset import reset_source_data
from dev.samples import SAMPLES, Sample
from dev.sources.faults import CurrentFaults, Faults, Switches
from lotlantern.api_model import ApiModel
from lotlantern.state import State

router = APIRouter(prefix="/dev", tags=["dev"])


class SamplesResponse(ApiModel):
    samples: list[Sample]


@router.get("/samples")
async def list_samples() -> SamplesResponse:
    return SamplesResponse(samples=SAMPLES)


@router.get("/faults")
async def get_faults(faults: CurrentFaults) -> Faults:
    return faults


@router.put("/faults")
async def set_faults(faults: Faults, switches: Switches, state: State) -> Faults:
    """Set all five switches. Cached copies are discarded, or they would hide the change."""
    switches.set_faults(faults)
    await reset_source_data(state)
    return faults
