from datetime import datetime

from sqlalchemy import SmallInteger
from sqlalchemy.orm import Mapped, mapped_column

from lotlantern.database import Base


class IndexedRecallName(Base):
    """A name, in upper case, under which NHTSA has filed at least one recall."""

    __tablename__ = "recall_names"

    make: Mapped[str] = mapped_column(primary_key=True)
    year: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    model: Mapped[str] = mapped_column(primary_key=True)


class RecallNameIndexBuild(Base):
    """One row, which exists once the index is complete."""

    __tablename__ = "recall_name_index_builds"

    built_at: Mapped[datetime] = mapped_column(primary_key=True)
    name_count: Mapped[int]
