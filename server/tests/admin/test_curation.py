import re

import pytest
from markupsafe import escape

from couplet.subtitles.models import SubtitleTrack
from couplet.videos.service import record_report
from dev.testing.sample_videos import create_track, create_video
from tests.catalog_support import OTHER_VIDEO_ID, VIDEO_ID
from tests.sync_support import build_save, sync_changes

MARKUP = '"><script>alert(1)</script>'
SRT = "1\n00:00:01,000 --> 00:00:03,000\nEl mercado abre.\n"


@pytest.fixture
def video(session, learner, clock):
    """A listed video that a learner has reported."""
    video = create_video(session, id=VIDEO_ID, title="Café con leche", topics=["food"])
    record_report(session, learner.user.id, VIDEO_ID, 150, clock.now)
    session.commit()
    return video


def test_link_adds_a_video_with_the_chosen_values(curator, catalog):
    catalog.add_upload()

    curator.submit_form("/add", link=f"youtu.be/{VIDEO_ID}", score="80", topics=["food", "travel"])
    catalog.runtime.task_queue.run_all()

    video = catalog.load_video()
    assert (video.is_in_catalog, video.shelf, video.topics) == (True, "advanced", ["travel", "food"])


@pytest.mark.parametrize("are_captions_withheld", [False, True])
def test_link_adds_a_video_without_captions(curator, catalog, are_captions_withheld):
    catalog.add_upload(manual=None, are_captions_withheld=are_captions_withheld)

    curator.submit_form("/add", link=VIDEO_ID)
    catalog.run_jobs()

    assert catalog.list_video_ids() == [VIDEO_ID]


def test_bad_link_is_explained_and_stays_in_the_form(curator):
    response = curator.submit_form("/add", link="youtube.com/@channel")

    assert "The link is to a channel" in response.text
    assert 'value="youtube.com/@channel"' in response.text


def test_csv_upload_reports_a_bad_row_and_imports_the_rest(curator, catalog):
    catalog.add_upload()
    content = f"Link;Topics\n<b>;\n{VIDEO_ID};food\n".encode("utf-8-sig")

    response = curator.submit_form("/add/csv", files={"file": ("videos.csv", content)})
    catalog.run_jobs()

    assert "Row 2: Link &#39;&lt;b&gt;&#39;" in response.text
    assert catalog.list_video_ids() == [VIDEO_ID]


def test_uploaded_captions_become_the_track(curator, catalog, video):
    response = curator.submit_form(f"/captions?pk={VIDEO_ID}", lang="es", files={"file": ("a.srt", SRT)})

    assert "El mercado abre." in response.text
    assert catalog.load_video().has_captions


def test_unreadable_captions_keep_the_existing_track(curator, video, session):
    create_track(session, video, ["Compro pan."])
    session.commit()

    response = curator.submit_form(
        f"/captions?pk={VIDEO_ID}", lang="es", files={"file": ("a.srt", "nothing")}
    )

    assert response.status_code == 422
    assert "Compro pan." in curator.get_page("/videos/detail", pk=VIDEO_ID).text


def test_edit_overrides_the_score_the_shelf_and_the_topics(curator, catalog, video):
    fields = {"difficulty_override": "70,5", "shelf_override": "beginner", "topics": ["news"]}

    curator.submit_form(f"/videos/edit?pk={VIDEO_ID}", **fields)

    edited = catalog.load_video()
    assert (edited.difficulty, edited.shelf, edited.topics) == (70.5, "beginner", ["news"])
    assert (edited.title, edited.lang) == (video.title, "es")


@pytest.mark.parametrize(
    "fields", [{"difficulty_override": "hard"}, {"shelf_override": "x"}, {"topics": "x"}]
)
def test_invalid_edit_changes_nothing(curator, catalog, video, fields):
    response = curator.submit_form(f"/videos/edit?pk={VIDEO_ID}", **fields)

    assert (response.status_code, catalog.load_video().topics) == (422, ["food"])


@pytest.mark.parametrize("params", [{"q": "CAFE"}, {"q": VIDEO_ID}, {"filter": "topics__in=food,news"}])
def test_search_and_filter_narrow_the_list(curator, video, session, params):
    create_video(session, id=OTHER_VIDEO_ID)
    session.commit()

    page = curator.get_page("/videos/list", **params).text

    assert re.findall(r'<tr data-sa-pk="(.+?)"', page) == [VIDEO_ID]


def test_flagged_video_shows_its_reports_without_their_author(curator, video, learner):
    page = curator.get_page("/flagged/detail", pk=VIDEO_ID).text

    assert "Embedding is off (player error 150)" in page
    assert learner.user.email not in page


def test_dismissed_video_leaves_the_queue_and_stays_listed(curator, catalog, video):
    curator.run_row_action("flagged", "dismiss", VIDEO_ID)

    assert (catalog.load_video().flagged_at, catalog.list_video_ids()) == (None, [VIDEO_ID])


def test_removal_leaves_saved_words_whole(curator, catalog, video, client):
    changes = sync_changes(client, build_save(1, videoId=VIDEO_ID))

    curator.run_row_action("videos", "remove", VIDEO_ID)

    assert catalog.list_video_ids() == []
    assert sync_changes(client) == changes


def test_selected_videos_are_removed_together(curator, catalog, video, session):
    create_video(session, id=OTHER_VIDEO_ID)
    session.commit()

    curator.submit_form(f"/_api/videos/action?name=remove&pks={VIDEO_ID}&pks={OTHER_VIDEO_ID}")

    assert catalog.list_video_ids() == []


def test_link_restores_a_removed_video(curator, catalog, video):
    catalog.add_upload()
    curator.run_row_action("videos", "remove", VIDEO_ID)

    curator.submit_form("/add", link=VIDEO_ID)
    catalog.run_jobs()

    assert catalog.list_video_ids() == [VIDEO_ID]


def test_reset_gives_a_failed_ai_job_its_retries_back(curator, video, session):
    columns = {"status": "failed", "failure_code": "no_speech", "failed_attempt_count": 4}
    track = SubtitleTrack(video_id=VIDEO_ID, lang="es", origin="ai_transcribed", **columns)
    session.add(track)
    session.commit()
    assert "no speech" in curator.get_page("/ai-jobs/list").text.lower()

    curator.run_row_action("ai-jobs", "reset", track.id)

    session.refresh(track)
    assert (track.status, track.retries_left) == ("pending", 3)


def test_reset_runs_a_skipped_import_again(curator, catalog):
    catalog.add_upload(is_embeddable=False)
    catalog.import_channel()
    catalog.add_upload()

    curator.run_row_action("imports", "reset", catalog.load_job().id)
    catalog.run_jobs()

    assert catalog.list_video_ids() == [VIDEO_ID]


def test_unfollowed_channel_keeps_its_videos(curator, catalog):
    catalog.add_upload()
    catalog.import_channel()

    curator.run_row_action("imports", "unfollow", catalog.load_job("@sample", "listing").id)

    assert (catalog.load_job("@sample", "listing"), catalog.list_video_ids()) == (None, [VIDEO_ID])


@pytest.mark.parametrize(
    "path", ["/videos/list", "/videos/detail", "/videos/edit", "/flagged/list", "/imports/list", "/captions"]
)
def test_markup_in_a_title_stays_text(curator, catalog, session, clock, path):
    create_video(session, id=VIDEO_ID, flagged_at=clock.now)
    session.commit()
    catalog.add_upload(title=MARKUP, channel=MARKUP)
    catalog.import_channel()

    page = curator.get_page(path, pk=VIDEO_ID).text

    assert escape(MARKUP) in page
    assert "<script>alert" not in page


def test_markup_in_captions_stays_text(curator, video):
    vtt = f"WEBVTT\n\n00:01.000 --> 00:03.000\n{escape(MARKUP)}\n"

    page = curator.submit_form(f"/captions?pk={VIDEO_ID}", lang="es", files={"file": ("a.vtt", vtt)}).text

    assert "alert(1)" in page
    assert "<script>alert" not in page


@pytest.mark.parametrize("path", ["/login", "/", "/add", "/videos/list", "/videos/edit"])
def test_page_names_no_other_host(curator, video, path):
    page = curator.get_page(path, pk=VIDEO_ID).text

    assert set(re.findall(r"""(?:src=|href=|url\()['"]?(?:https?:)?//([\w.-]+)""", page)) == {"testserver"}


def test_search_for_a_null_character_is_refused(curator):
    assert curator.get_page("/imports/list", q="\0").status_code == 400
