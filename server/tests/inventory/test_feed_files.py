import gzip
from contextlib import suppress

import pytest
from hypothesis import given
from hypothesis import strategies as st

from lotlantern.inventory.errors import InvalidFeedError
from lotlantern.inventory.feed.cars import read_feed

HEADER = "VIN,Year,Make,Model,Price,Mileage,Trim"
FIRST_ROW = "5N1AT2MV0HC000001,2017,Nissan,Rogue,13450,74210,Édition"
SECOND_ROW = "5N1AT2MV0HC000002,2018,Nissan,Rogue,15900,58930,SL"
TEXT = f"{HEADER}\n{FIRST_ROW}\n{SECOND_ROW}\n"

FILES = {
    "tabs": TEXT.replace(",", "\t").encode(),
    "pipes": TEXT.replace(",", "|").encode(),
    "semicolons": TEXT.replace(",", ";").encode(),
    "padding": TEXT.replace(",", " , ").encode(),
    "CRLF": TEXT.replace("\n", "\r\n").encode(),
    "CR": TEXT.replace("\n", "\r").encode(),
    "UTF-8 with a BOM": TEXT.encode("utf-8-sig"),
    "UTF-16": TEXT.encode("utf-16"),
    "Windows-1252": TEXT.encode("cp1252"),
    "title rows": f'sep=,\n"Inventory, by VIN"\n\n{TEXT}'.encode(),
    "blank rows": TEXT.replace("\n", "\n\n,,,,,,\n").encode(),
    "repeated header": f"{HEADER}\n{FIRST_ROW}\n{HEADER}\n{SECOND_ROW}".encode(),
    "trailing delimiter in the header": TEXT.replace("Trim", "Trim,").encode(),
    "trailing delimiters": f"{HEADER}\n{FIRST_ROW},\n{SECOND_ROW},\n".encode(),
}


def list_bad_rows(*rows):
    feed = read_feed("\n".join([HEADER, *rows]).encode())
    return [(row.line, row.cause) for row in feed.bad_rows]


@pytest.mark.parametrize("data", FILES.values(), ids=FILES)
def test_file_is_read_however_it_was_saved(data):
    feed = read_feed(data)

    assert [(car.price, car.mileage, car.trim) for car in feed.cars] == [
        (13450, 74210, "Édition"),
        (15900, 58930, "SL"),
    ]
    assert feed.bad_rows == []


def test_pipes_in_photo_lists_are_not_taken_for_the_delimiter():
    urls = "|".join(f"https://photos.test/{index}.jpg" for index in range(20))

    feed = read_feed(f"{HEADER},Photos\n{FIRST_ROW},{urls}\n{SECOND_ROW},{urls}".encode())

    assert [len(car.photo_urls) for car in feed.cars] == [20, 20]


def test_bad_row_is_reported_with_the_line_on_which_it_starts():
    multiline_row = FIRST_ROW.replace("Édition", '"two\nlines"')

    assert list_bad_rows(multiline_row, "", SECOND_ROW.replace("Nissan", "")) == [
        (5, "make is blank")
    ]


def test_short_vin_is_a_bad_row():
    assert list_bad_rows("ABC12345E191,1991,Boat,Deck,900,1,") == [
        (2, "VIN 'ABC12345E191' is not 17 letters and digits without I, O and Q")
    ]


def test_repeated_vin_is_a_bad_row():
    assert list_bad_rows(FIRST_ROW, FIRST_ROW) == [(3, "the VIN is already on line 2")]


def test_unquoted_thousands_separator_does_not_shift_the_columns():
    shifted_row = "5N1AT2MV0HC000002,2018,Nissan,Rogue,115,900,58930,"

    assert list_bad_rows(FIRST_ROW, shifted_row) == [
        (3, "the row has 8 fields and the header has 7")
    ]


def test_row_cut_off_within_its_price_is_a_bad_row():
    assert list_bad_rows("5N1AT2MV0HC000002,2018,Nissan,Rogue,159") == [
        (2, "the row has 5 fields and the header has 7")
    ]


def test_unclosed_quote_refuses_the_file_instead_of_hiding_rows():
    with pytest.raises(InvalidFeedError, match=r"Line 2: .* unclosed quote"):
        read_feed(TEXT.replace("Édition", '"SV').encode())


@pytest.mark.parametrize("text", [FIRST_ROW, "<listings><vin>1</vin></listings>"])
def test_file_without_a_header_is_refused(text):
    with pytest.raises(InvalidFeedError, match="header with a VIN column"):
        read_feed(text.encode())


def test_compressed_file_is_refused():
    with pytest.raises(InvalidFeedError, match="uncompressed CSV"):
        read_feed(gzip.compress(TEXT.encode(), mtime=0))


def test_file_with_too_many_rows_is_refused():
    with pytest.raises(InvalidFeedError, match="100,000 rows"):
        read_feed((f"{HEADER}\n" + "1,2\n" * 100_001).encode())


@given(st.integers(0, len(TEXT)), st.text(max_size=20))
def test_corrupted_file_is_refused_or_has_every_row_accounted_for(index, insertion):
    with suppress(InvalidFeedError):
        feed = read_feed((TEXT[:index] + insertion + TEXT[index:]).encode())

        assert len(feed.cars) + len(feed.bad_rows) == feed.row_count >= 2


def test_full_width_characters_are_read_as_ascii():
    make, price = "\uff2b\uff29\uff21", "\uff19\uff15\uff10\uff10"

    feed = read_feed(f"{HEADER}\n5N1AT2MV0HC000001,2017,{make},Soul,{price},74210,EX".encode())

    assert [(car.make, car.price) for car in feed.cars] == [("KIA", 9500)]
