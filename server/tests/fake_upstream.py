"""An httpx transport that answers registered URLs and records every request."""

import inspect

import httpx


class FakeUpstream(httpx.AsyncBaseTransport):
    def __init__(self):
        self.requests = []
        self.unregistered_urls = []
        self._routes = []

    def add_handler(self, path_suffix, handler, **parameters):
        """Answer URLs that end in `path_suffix` and have `parameters`. The last route added wins.

        Paths and parameter values are compared case-insensitively, as the sources do.
        """
        self._routes.insert(0, (path_suffix.lower(), parameters, handler))

    def add_json(self, path_suffix, body, status_code=200, **parameters):
        self.add_handler(
            path_suffix, lambda _: httpx.Response(status_code, json=body), **parameters
        )

    async def handle_async_request(self, request):
        self.requests.append(request)
        for path_suffix, parameters, handler in self._routes:
            if request.url.path.lower().endswith(path_suffix) and all(
                request.url.params.get(name, "").lower() == str(value).lower()
                for name, value in parameters.items()
            ):
                response = handler(request)
                return await response if inspect.isawaitable(response) else response
        self.unregistered_urls.append(str(request.url))
        raise httpx.ConnectError(f"No route is registered for {request.url}")
