"""Fills an account with words and two years of reviews, for the sync benchmark."""

from uuid import UUID

from sqlalchemy import text

from couplet.runtime import Runtime
from couplet.sync.service import to_timestamp

# Each word takes 22 consecutive versions: itself, its context, and 10 logs with their activities.
STATEMENTS = [
    """
    CREATE TEMPORARY TABLE synthetic_reviews ON COMMIT DROP AS
    SELECT word_index, word_index * 22 + review_index * 2 AS version, gen_random_uuid() AS id,
           :now - ((10 - review_index) * 73 + word_index % 73) * 86400000::bigint AS reviewed_at,
           CASE WHEN (word_index + review_index) % 10 = 0 THEN 1 ELSE 3 END AS rating
    FROM generate_series(1, :word_count) AS word_index, generate_series(1, 10) AS review_index
    """,
    """
    INSERT INTO words (user_id, id, version, language, lemma, note, note_edited_at, created_at, state,
        stability, difficulty, due_at, last_reviewed_at, last_reviewed_on, scheduled_days, reps, lapses,
        log_checksum)
    SELECT :user_id, md5('word' || word_index)::uuid, word_index * 22, 'es', 'palabra' || word_index, '', 0,
           min(reviewed_at) - word_index, 'review', 60, 5, max(reviewed_at) + 60 * 86400000::bigint,
           max(reviewed_at), to_timestamp(max(reviewed_at) / 1000)::date, 60, 10, 1,
           sum(('x' || left(id::text, 8))::bit(32)::bigint)
    FROM synthetic_reviews GROUP BY word_index
    """,
    """
    INSERT INTO word_contexts (user_id, id, version, word_id, saved_at, surface, sentence, surface_start,
        surface_end, sentence_edited_at, meaning, meaning_source, meaning_edited_at, sentence_translation,
        video_id, video_title, track_id, cue_index, first_token_index, last_token_index, timestamp_ms,
        end_timestamp_ms, thumbnail_url, needs_frame)
    SELECT user_id, gen_random_uuid(), version + 1, id, created_at, lemma,
           lemma || ' aparece en una frase tan larga como una línea de subtítulos.', 0, length(lemma), 0,
           'meaning ' || left(id::text, 12), 'default', 0, 'It appears in a sentence as long as a subtitle.',
           'demo-es-001', 'Un día en el mercado', id::text, 0, 0, 0, 1000, 4000,
           'https://example.com/thumbnails/demo-es-001.jpg', false
    FROM words WHERE user_id = :user_id
    """,
    """
    INSERT INTO review_logs (user_id, id, version, word_id, rating, reviewed_at, reviewed_on, elapsed_days,
        scheduled_days, due_at, is_revoked, recorded_at)
    SELECT :user_id, id, version, md5('word' || word_index)::uuid, rating, reviewed_at,
           to_timestamp(reviewed_at / 1000)::date, 73, 60, reviewed_at + 60 * 86400000::bigint, false,
           reviewed_at
    FROM synthetic_reviews
    """,
    """
    INSERT INTO review_activities (user_id, id, version, date, language, card_state, is_recalled, is_revoked)
    SELECT :user_id, id, version + 1, to_timestamp(reviewed_at / 1000 - 86400)::date, 'es', 'review',
           rating > 1, false
    FROM synthetic_reviews
    """,
    "INSERT INTO sync_states (user_id, version, latest_timestamp) VALUES (:user_id, :last_version, :now)",
    "ANALYZE words, word_contexts, review_logs, review_activities",
]


def insert_synthetic_history(runtime: Runtime, user_id: UUID, word_count: int) -> None:
    parameters = {
        "user_id": user_id,
        "word_count": word_count,
        "last_version": word_count * 22 + 21,
        "now": to_timestamp(runtime.get_now()),
    }
    with runtime.engine.begin() as connection:
        for statement in STATEMENTS:
            connection.execute(text(statement), parameters)
