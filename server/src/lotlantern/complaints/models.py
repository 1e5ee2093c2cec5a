from datetime import date

from sqlalchemy import ARRAY, BigInteger, Computed, ForeignKey, SmallInteger, Text
from sqlalchemy.orm import Mapped, mapped_column

from lotlantern.database import Base


class StoredComplaint(Base):
    """One complaint of a cached list. It is deleted with the list's cache entry."""

    __tablename__ = "complaints"

    list_key: Mapped[str] = mapped_column(
        ForeignKey("cache_entries.key", ondelete="CASCADE"), primary_key=True
    )
    # 0 is the most recently filed.
    position: Mapped[int] = mapped_column(primary_key=True)
    odi_number: Mapped[int] = mapped_column(BigInteger)
    product_name: Mapped[str]
    components: Mapped[list[str]] = mapped_column(ARRAY(Text))
    incident_date: Mapped[date | None]
    filed_date: Mapped[date | None]
    crash: Mapped[bool]
    fire: Mapped[bool]
    injury_count: Mapped[int] = mapped_column(SmallInteger)
    death_count: Mapped[int] = mapped_column(SmallInteger)
    summary: Mapped[str]
    # Folding the case at query time took two thirds of a search.
    search_text: Mapped[str] = mapped_column(Computed('lower(summary COLLATE "C")', persisted=True))
