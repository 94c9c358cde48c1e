import pytest

from couplet.catalog.link_table import MAX_ROW_COUNT, read_link_table
from couplet.catalog.schemas import VideoRequest
from couplet.catalog.sources import load_default_sources, parse_channel_link, parse_playlist_link
from couplet.errors import InvalidInputError
from couplet.linguistics.languages import TARGET_LANGUAGES
from couplet.videos.models import TOPICS

CHANNEL_ID = "UC0123456789abcdefghij-_"
PLAYLIST_ID = "PL0123456789abcdefghij"


@pytest.mark.parametrize(
    "content",
    [
        b'link,lang,topics,shelf,score\nyoutu.be/video-00001,es,"food,daily_life",beginner,12.5\n',
        "My videos;;\r\n\r\nLINK;Language;Topics;Shelf;Score\r\n;;;;\r\n"
        "https://www.youtube.com/watch?v=video-00001 ;Spanish;Daily life, Food;Beginner;12,5\r\n".encode(
            "utf-8-sig"
        ),
        "Score\tShelf\tTopic\tLang\tVideo ID\n12.50\tbeginner\tfood;daily-life\tes-MX\tvideo-00001".encode(
            "utf-16"
        ),
    ],
    ids=["clean", "spreadsheet", "utf-16"],
)
def test_table_gives_the_same_request_however_it_was_saved(content):
    table = read_link_table(content)

    assert table.requests == [VideoRequest("video-00001", "es", ["food", "daily_life"], "beginner", 12.5)]
    assert table.row_errors == []


@pytest.mark.parametrize(
    ("row", "expected_message"),
    [
        ("youtube.com/@channel", "Link 'youtube.com/@channel' is not"),
        (",es", "Link '' is not"),
        ("video-00002,Klingon", "Language 'Klingon' is not"),
        ("video-00002,,cats", "Topic 'cats' is not"),
        ("video-00002,,,easy", "Shelf 'easy' is not"),
        ("video-00002,,,,101", "Score '101' is not"),
        ("video-00002,,,,nan", "Score 'nan' is not"),
    ],
)
def test_bad_row_is_reported_with_its_number(row, expected_message):
    table = read_link_table(f"link,lang,topics,shelf,score\n\n{row}\nvideo-00001\n".encode())

    assert [request.target_id for request in table.requests] == ["video-00001"]
    assert table.row_errors[0].startswith(f"Row 3: {expected_message}")


def test_id_column_accepts_an_id_that_looks_like_a_word():
    assert read_link_table(b"video_id\nAbcdefghijk\n").requests == [VideoRequest("Abcdefghijk")]


def test_table_past_the_row_limit_is_refused():
    with pytest.raises(InvalidInputError, match="more than 50,000 rows"):
        read_link_table(b"link\n" + b"x\n" * (MAX_ROW_COUNT + 1))


@pytest.mark.parametrize(
    ("text", "expected_id"),
    [
        (CHANNEL_ID, CHANNEL_ID),
        (f"https://www.youtube.com/channel/{CHANNEL_ID}/videos", CHANNEL_ID),
        ("@sample", "@sample"),
        ("https://youtube.com/@T%C3%BCrk%C3%A7e?si=1", "@Türkçe"),
    ],
)
def test_channel_is_read_from_its_link(text, expected_id):
    assert parse_channel_link(text) == expected_id


@pytest.mark.parametrize("text", [PLAYLIST_ID, f"youtube.com/watch?v=video-00001&list={PLAYLIST_ID}&index=2"])
def test_playlist_is_read_from_its_link(text):
    assert parse_playlist_link(text) == PLAYLIST_ID


@pytest.mark.parametrize("parse_link", [parse_channel_link, parse_playlist_link])
def test_video_link_is_not_a_collection(parse_link):
    with pytest.raises(InvalidInputError):
        parse_link("https://youtu.be/video-00001")


def test_default_sources_cover_every_language():
    assert {source.lang for source in load_default_sources()} == set(TARGET_LANGUAGES)


def test_default_sources_are_distinct_channels_with_known_topics():
    sources = load_default_sources()

    assert len({parse_channel_link(source.target_id) for source in sources}) == len(sources)
    assert all(source.topics and set(source.topics) <= set(TOPICS) for source in sources)


def test_default_import_requests_twice_the_5000_videos_that_it_should_yield():
    assert sum(source.max_video_count for source in load_default_sources()) >= 10_000
