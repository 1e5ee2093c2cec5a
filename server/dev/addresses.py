"""The address at which a phone on the same network reaches the dev server."""

import socket
from ipaddress import ip_address, ip_network

import psutil

from tooling.launcher import DEFAULT_HOST

# In order of preference: container bridges usually take the last range.
PRIVATE_NETWORKS = [ip_network(text) for text in ("192.168.0.0/16", "10.0.0.0/8", "172.16.0.0/12")]


def list_interface_addresses() -> list[str]:
    return [
        address.address
        for addresses in psutil.net_if_addrs().values()
        for address in addresses
        if address.family == socket.AF_INET
    ]


def choose_network_address(addresses: list[str]) -> str:
    private_addresses = (
        address
        for network in PRIVATE_NETWORKS
        for address in addresses
        if ip_address(address) in network
    )
    return next(private_addresses, "localhost")


def build_base_url(host: str, port: int) -> str:
    if host == DEFAULT_HOST:
        host = choose_network_address(list_interface_addresses())
    return f"http://[{host}]:{port}" if ":" in host else f"http://{host}:{port}"
