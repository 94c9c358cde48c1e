import io
import re
import wave

import pytest
from pocketsphinx import Decoder

from couplet.ai_tracks import transcription
from dev.demo.loader import VIDEO_DIRECTORY, load_transcript

VIDEO_ID = "demo-en-001"
FRAMES_PER_SECOND = 100


def recognize_with_pocketsphinx(upload):
    """Answer as a Whisper server would, with one segment and its words."""
    decoder = Decoder(loglevel="FATAL", fwdflat=False, bestpath=False, maxhmmpf=2000)
    with wave.open(io.BytesIO(upload.fields["file"])) as wav_file:
        decoder.start_utt()
        decoder.process_raw(wav_file.readframes(wav_file.getnframes()), full_utt=True)
        decoder.end_utt()
    words = [
        {
            "word": re.sub(r"\(\d+\)", "", segment.word),
            "start": segment.start_frame / FRAMES_PER_SECOND,
            "end": segment.end_frame / FRAMES_PER_SECOND,
        }
        for segment in decoder.seg()
        if segment.word[0].isalpha()
    ]
    text = " ".join(word["word"] for word in words)
    return 200, {
        "segments": [{"start": words[0]["start"], "end": words[-1]["end"], "text": text}],
        "words": words,
    }


def test_cues_start_within_300_ms_of_the_speech_in_every_chunk(jobs, recognizer, runtime, monkeypatch):
    monkeypatch.setattr(transcription, "FIRST_CHUNK_MS", 14_000)
    recognizer.respond = recognize_with_pocketsphinx
    video_id = jobs.add_video(lang="en", duration_sec=25)
    runtime.providers.video_source.media_paths[video_id] = str(VIDEO_DIRECTORY / f"{VIDEO_ID}.mp4")
    jobs.request(video_id, targetLang="en", nativeLang="es")

    jobs.run_all()

    expected_starts = [timing.start_ms for timing, _ in load_transcript(VIDEO_ID)]
    assert len(recognizer.uploads) == 2
    assert [cue.start_ms for cue in jobs.load_cues(video_id)] == pytest.approx(expected_starts, abs=300)
