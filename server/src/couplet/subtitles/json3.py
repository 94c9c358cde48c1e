"""YouTube's json3 caption format."""

from pydantic import BaseModel, Field, NonNegativeInt

from couplet.subtitles.captions import Caption, CaptionSet
from couplet.subtitles.word_timing import build_word_captions, estimate_duration_ms


class Segment(BaseModel):
    text: str = Field(default="", alias="utf8")
    offset_ms: NonNegativeInt = Field(default=0, alias="tOffsetMs")


class Event(BaseModel):
    start_ms: NonNegativeInt = Field(default=0, alias="tStartMs")
    duration_ms: NonNegativeInt | None = Field(default=None, alias="dDurationMs")
    is_appended: bool = Field(default=False, alias="aAppend")
    segments: list[Segment] = Field(default=[], alias="segs")

    @property
    def text(self) -> str:
        return "".join(segment.text for segment in self.segments)

    @property
    def has_word_times(self) -> bool:
        return any(segment.offset_ms for segment in self.segments)


class Document(BaseModel):
    events: list[Event]


def parse_json3(text: str) -> CaptionSet:
    """Return the words of an automatic track or the cues of a manual one. Raise pydantic's error."""
    events = Document.model_validate_json(text).events
    spoken_events = [event for event in events if event.text.strip()]
    has_word_times = any(event.has_word_times for event in spoken_events)
    captions = [caption for event in spoken_events for caption in convert_event(event, has_word_times)]
    return CaptionSet(captions, is_automatic=has_word_times or any(event.is_appended for event in events))


def convert_event(event: Event, has_word_times: bool) -> list[Caption]:
    # In a track with word times, an event's duration is how long it stays on screen, long after the speech.
    if has_word_times:
        return build_word_captions(
            [(event.start_ms + segment.offset_ms, segment.text) for segment in event.segments]
        )
    duration_ms = event.duration_ms or estimate_duration_ms(event.text)
    return [Caption(event.start_ms, event.start_ms + duration_ms, event.text)]
