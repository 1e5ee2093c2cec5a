"""The cached source calls: `await state.cache.get(RECALLS, 2017, "HONDA", "CIVIC")`.

Arguments are cache keys, so pass only names that a source has listed or `filter_known_makes`
has accepted.
"""

from typing import Any

from pydantic import TypeAdapter

from lotlantern.cache.resource import Resource
from lotlantern.sources import epa, nhtsa_products, nhtsa_ratings, nhtsa_recalls, vpic, vpic_decode

_NAMES = TypeAdapter(list[str])

DECODED_VIN = Resource(
    "decoded_vin", TypeAdapter(vpic_decode.DecodedVin), vpic_decode.fetch_decoded_vin
)
VPIC_MODELS = Resource("vpic_models", _NAMES, vpic.fetch_models)
PRODUCT_MAKES = Resource("product_makes", _NAMES, nhtsa_products.fetch_makes)
PRODUCT_MODELS = Resource("product_models", _NAMES, nhtsa_products.fetch_models)
RECALLS = Resource(
    "recalls", TypeAdapter(list[nhtsa_recalls.RecallRecord]), nhtsa_recalls.fetch_recalls
)
RATING_MODELS = Resource("rating_models", _NAMES, nhtsa_ratings.fetch_models)
RATING_VARIANTS = Resource(
    "rating_variants", TypeAdapter(list[nhtsa_ratings.RatingVariant]), nhtsa_ratings.fetch_variants
)
RATING = Resource("rating", TypeAdapter(nhtsa_ratings.RatingRecord), nhtsa_ratings.fetch_rating)
EPA_MAKES = Resource("epa_makes", _NAMES, epa.fetch_makes)
EPA_MODELS = Resource("epa_models", _NAMES, epa.fetch_models)
EPA_OPTIONS = Resource("epa_options", TypeAdapter(list[epa.EpaOption]), epa.fetch_options)
EPA_VEHICLE = Resource("epa_vehicle", TypeAdapter(epa.EpaVehicle), epa.fetch_vehicle)
EPA_PRICES = Resource("epa_prices", TypeAdapter(epa.EpaPrices), epa.fetch_prices)

SOURCE_RESOURCES: tuple[Resource[..., Any], ...] = (
    DECODED_VIN,
    VPIC_MODELS,
    PRODUCT_MAKES,
    PRODUCT_MODELS,
    RECALLS,
    RATING_MODELS,
    RATING_VARIANTS,
    RATING,
    EPA_MAKES,
    EPA_MODELS,
    EPA_OPTIONS,
    EPA_VEHICLE,
    EPA_PRICES,
)
