from lotlantern.api_model import ApiModel


class PostalResponse(ApiModel):
    postal_code: str
    lat: float
    lng: float
    city: str
    state: str
