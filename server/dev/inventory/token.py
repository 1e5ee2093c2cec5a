"""The bearer token of the dev server's /inventory endpoints."""

DEV_INVENTORY_TOKEN = "dev-inventory-token"
