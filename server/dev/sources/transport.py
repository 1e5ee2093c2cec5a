"""An httpx transport that answers for vPIC, NHTSA and EPA from the sample data."""

import httpx
from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse

from dev.sources.faults import NO_FAULTS, Faults, SimulatedOutageError
from dev.sources.routes import complaints, epa, ratings, recalls, vpic

# The transport routes by path alone. Reserved host names keep any request off the network.
SOURCE_URLS = {
    "vpic_url": "http://vpic.invalid/api",
    "nhtsa_url": "http://nhtsa.invalid",
    "nhtsa_files_url": "http://nhtsa-files.invalid",
    "epa_url": "http://epa.invalid/ws/rest",
}


def render_outage(_: Request, __: Exception) -> HTMLResponse:
    return HTMLResponse("<html><body><h1>Internal Server Error</h1></body></html>", 500)


class SampleTransport(httpx.ASGITransport):
    def __init__(self) -> None:
        self._sources = FastAPI(openapi_url=None)
        self._sources.add_exception_handler(SimulatedOutageError, render_outage)
        for module in (vpic, recalls, complaints, ratings, epa):
            self._sources.include_router(module.router)
        self.set_faults(NO_FAULTS)
        super().__init__(self._sources)

    def get_faults(self) -> Faults:
        faults: Faults = self._sources.state.faults
        return faults

    def set_faults(self, faults: Faults) -> None:
        self._sources.state.faults = faults
