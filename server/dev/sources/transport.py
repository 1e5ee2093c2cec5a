"""An httpx transport that answers for vPIC, NHTSA and EPA from the sample data."""

import httpx
from fastapi import FastAPI, Request
from fastapi.responses import HTMLResponse

from dev.sources.faults import FaultSwitches, SimulatedOutageError
from dev.sources.routes import complaints, epa, flat_files, ratings, recalls, vpic


def render_outage(_: Request, __: Exception) -> HTMLResponse:
    return HTMLResponse("<html><body><h1>Internal Server Error</h1></body></html>", 500)


def create_transport(switches: FaultSwitches) -> httpx.AsyncBaseTransport:
    sources = FastAPI(openapi_url=None)
    sources.state.fault_switches = switches
    sources.add_exception_handler(SimulatedOutageError, render_outage)
    for module in (vpic, recalls, flat_files, complaints, ratings, epa):
        sources.include_router(module.router)
    return httpx.ASGITransport(sources)
