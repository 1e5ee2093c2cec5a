"""Registers the sources' routes on the fake transport, in their wire formats."""

import json

import httpx

from tests.factories import build_epa_menu, build_epa_prices, describe_epa_option
from tests.fake_upstream import FakeUpstream

RECALLS_PATH = "/recalls/recallsByVehicle"
COMPLAINTS_PATH = "/complaints/complaintsByVehicle"


def build_envelope(rows, count_key="Count", rows_key="Results"):
    return {count_key: len(rows), "Message": "Results returned successfully", rows_key: rows}


class FakeSources(FakeUpstream):
    """Where a year, make or model is a query parameter, None answers every value of it."""

    def add_decode(self, descriptor, decode):
        self.add_json(f"/DecodeVinValues/{descriptor}", build_envelope([decode]))

    def add_vpic_models(self, year, make, models, vehicle_type="passenger car"):
        """Registers `models` for `vehicle_type`. Call `add_empty_lists` for the other types."""
        rows = [{"Make_Name": make, "Model_Name": model} for model in models]
        path = f"/make/{make}/modelyear/{year}/vehicletype/{vehicle_type}"
        self.add_json(path, build_envelope(rows))

    def add_product_makes(self, year, makes):
        body = build_envelope([{"make": make} for make in makes], "count", "results")
        self._add_nhtsa_json("/products/vehicle/makes", body, 200, year)

    def add_product_models(self, year, make, models):
        rows = [{"make": make, "model": model} for model in models]
        body = build_envelope(rows, "count", "results")
        self._add_nhtsa_json("/products/vehicle/models", body, 200, year, make)

    def add_recalls(self, year, make, model, rows):
        body = build_envelope(rows, "Count", "results")
        self._add_nhtsa_json(RECALLS_PATH, body, 200 if rows else 400, year, make, model)

    def add_complaints(self, year, make, model, rows):
        body = build_envelope(rows, "count", "results")
        self._add_nhtsa_json(COMPLAINTS_PATH, body, 200 if rows else 400, year, make, model)

    def add_ratings(self, year, make, ratings_by_model):
        """Registers the model list, each model's variants and each variant's rating."""
        make_path = f"/SafetyRatings/modelyear/{year}/make/{make}"
        self.add_json(make_path, build_envelope([{"Model": name} for name in ratings_by_model]))
        for model, ratings in ratings_by_model.items():
            keys = ("VehicleId", "VehicleDescription")
            variants = [{key: rating[key] for key in keys} for rating in ratings]
            self.add_json(f"{make_path}/model/{model}", build_envelope(variants))
            for rating in ratings:
                self.add_json(f"/VehicleId/{rating['VehicleId']}", build_envelope([rating]))

    def add_epa_vehicles(self, year, make, vehicles):
        """Registers the three menus, each vehicle's record, and the prices."""
        models = list(dict.fromkeys(vehicle["model"] for vehicle in vehicles))
        self.add_epa_menu("make", [(make, make)], year=year)
        self.add_epa_menu("model", [(model, model) for model in models], year=year, make=make)
        for model in models:
            options = [(describe_epa_option(v), v["id"]) for v in vehicles if v["model"] == model]
            self.add_epa_menu("options", options, year=year, make=make, model=model)
        for vehicle in vehicles:
            self.add_json(f"/vehicle/{vehicle['id']}", vehicle)
        self.add_json("/fuelprices", build_epa_prices())

    def add_epa_menu(self, menu_name, pairs, **parameters):
        text = json.dumps(build_epa_menu(pairs))
        self.add_handler(
            f"/vehicle/menu/{menu_name}", lambda _: httpx.Response(200, text=text), **parameters
        )

    def add_flat_files(self, pre_2010_archive, post_2010_archive):
        for period, archive in (("PRE", pre_2010_archive), ("POST", post_2010_archive)):
            self.add_handler(
                f"/FLAT_RCL_{period}_2010.zip",
                lambda _, content=archive: httpx.Response(200, content=content),
            )

    def add_empty_lists(self):
        """Answer every request as a source does for a name that it lacks. Call this first."""

        def answer(request):
            if request.url.host == "epa.test":
                return httpx.Response(200, text="null")
            return httpx.Response(200, json=build_envelope([]))

        self.add_handler("", answer)

    def count_requests(self, path_part):
        return sum(path_part in request.url.path for request in self.requests)

    def _add_nhtsa_json(self, path, body, status_code, year, make=None, model=None):
        values = {"modelYear": year, "make": make, "model": model}
        parameters = {name: value for name, value in values.items() if value is not None}
        self.add_json(path, body, status_code, **parameters)
