"""A 2017 Honda Civic that every source knows."""

from tests.factories import (
    build_complaints,
    build_decode,
    build_epa_vehicle,
    build_rating,
    build_recall,
)

VIN = "19XFC2F57HE654321"
DESCRIPTOR = "19XFC2F5*HE"
CIVIC = {"year": 2017, "make": "Honda", "model": "Civic"}
CIVIC_RECALL_NAMES = [(year, "HONDA", "CIVIC") for year in range(2005, 2029)]


def register_civic(upstream):
    """Every model year has 1 recall and 3 complaints."""
    upstream.add_empty_lists()
    upstream.add_decode(DESCRIPTOR, build_decode())
    upstream.add_vpic_models(2017, "HONDA", ["Civic"])
    upstream.add_product_models(None, "HONDA", ["CIVIC"])
    upstream.add_recalls(None, "HONDA", "CIVIC", [build_recall()])
    upstream.add_complaints(None, "HONDA", "CIVIC", build_complaints(3))
    upstream.add_ratings(2017, "HONDA", {"CIVIC": [build_rating(RecallsCount=1)]})
    upstream.add_epa_vehicles(2017, "Honda", [build_epa_vehicle()])
