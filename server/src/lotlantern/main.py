"""The production entry: `uvicorn lotlantern.main:app`."""

from lotlantern.app import create_app
from lotlantern.settings import Settings

app = create_app(Settings())
