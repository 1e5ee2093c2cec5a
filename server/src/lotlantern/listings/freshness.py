"""Hides the listings of dealers whose last feed is older than LISTING_LIFETIME."""

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.orm import aliased

from lotlantern.inventory.models import EXPIRY_CUTOFF, DealerRow


def is_dealer_current(dealer_id: SQLColumnExpression[int]) -> ColumnElement[bool]:
    """Test `dealer_id` without a join. The expiry job keeps the set of expired dealers small."""
    dealer = aliased(DealerRow)
    return dealer_id.not_in(select(dealer.id).where(dealer.imported_at < EXPIRY_CUTOFF))
