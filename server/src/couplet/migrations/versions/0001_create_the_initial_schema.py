"""Create the initial schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "cached_recordings",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("audio", sa.LargeBinary(), nullable=False),
        sa.Column("credit", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cached_recordings")),
    )
    op.create_table(
        "caption_fetches",
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("video_id", "lang", name=op.f("pk_caption_fetches")),
    )
    op.create_table(
        "catalog_backoffs",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("refusal_count", sa.Integer(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("resumes_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_backoffs")),
    )
    op.create_table(
        "catalog_jobs",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("target_id", sa.Text(), nullable=False),
        sa.Column("collection_id", sa.Text(), nullable=True),
        sa.Column("max_video_count", sa.Integer(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=True),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("shelf", sa.Text(), nullable=True),
        sa.Column("difficulty", sa.Double(), nullable=True),
        sa.Column("requires_captions", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("reason", sa.Text(), nullable=True),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("due_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_catalog_jobs")),
        sa.UniqueConstraint("kind", "target_id", name=op.f("uq_catalog_jobs_kind_target_id")),
    )
    op.create_index(op.f("ix_catalog_jobs_collection_id"), "catalog_jobs", ["collection_id"], unique=False)
    op.create_index(
        op.f("ix_catalog_jobs_priority_id"),
        "catalog_jobs",
        ["priority", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_table(
        "dictionary_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("gloss_lang", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("headword", sa.Text(), nullable=False),
        sa.Column("pos", sa.Text(), nullable=True),
        sa.Column("readings", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("ipa", sa.Text(), nullable=True),
        sa.Column("recording_id", sa.Uuid(), nullable=True),
        sa.Column("recording_url", sa.Text(), nullable=True),
        sa.Column("senses", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("linked_keys", sa.ARRAY(sa.Text()), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dictionary_entries")),
    )
    op.create_index(
        op.f("ix_dictionary_entries_key_lang"), "dictionary_entries", ["key", "lang"], unique=False
    )
    op.create_index(
        op.f("ix_dictionary_entries_recording_id"),
        "dictionary_entries",
        ["recording_id"],
        unique=False,
        postgresql_where=sa.text("recording_id IS NOT NULL"),
    )
    op.create_table(
        "dictionary_sources",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("gloss_lang", sa.Text(), nullable=False),
        sa.Column("entry_count", sa.Integer(), nullable=False),
        sa.Column("is_sample", sa.Boolean(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_dictionary_sources")),
    )
    op.create_table(
        "dictionary_translations",
        sa.Column("source_id", sa.Integer(), nullable=False),
        sa.Column("synset_index", sa.Integer(), nullable=False),
        sa.Column("member_index", sa.Integer(), nullable=False),
        sa.Column("member_count", sa.Integer(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("key", sa.Text(collation="C"), nullable=False),
        sa.Column("word", sa.Text(), nullable=False),
        sa.Column("pos", sa.Text(), nullable=True),
        sa.PrimaryKeyConstraint(
            "source_id", "synset_index", "member_index", name=op.f("pk_dictionary_translations")
        ),
    )
    op.create_index(
        op.f("ix_dictionary_translations_key_lang"), "dictionary_translations", ["key", "lang"], unique=False
    )
    op.create_table(
        "level_list_entries",
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("lemma_key", sa.Text(), nullable=False),
        sa.Column("level", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("lang", "lemma_key", name=op.f("pk_level_list_entries")),
    )
    op.create_table(
        "model_responses",
        sa.Column("prompt_hash", sa.Text(), nullable=False),
        sa.Column("content", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("prompt_hash", name=op.f("pk_model_responses")),
    )
    op.create_table(
        "sign_in_codes",
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("code_hmac", sa.Text(), nullable=False),
        sa.Column("attempts_left", sa.Integer(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("email", name=op.f("pk_sign_in_codes")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("interface_lang", sa.Text(), nullable=False),
        sa.Column("target_lang", sa.Text(), nullable=False),
        sa.Column("native_lang", sa.Text(), nullable=False),
        sa.Column("level_framework", sa.Text(), nullable=False),
        sa.Column("level_threshold", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_table(
        "videos",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("title", sa.Text(), nullable=False),
        sa.Column("channel", sa.Text(), nullable=False),
        sa.Column("duration_sec", sa.Integer(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=True),
        sa.Column("has_multiple_audio_languages", sa.Boolean(), nullable=False),
        sa.Column("caption_langs", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("are_captions_withheld", sa.Boolean(), nullable=False),
        sa.Column("has_captions", sa.Boolean(), nullable=False),
        sa.Column("is_in_catalog", sa.Boolean(), nullable=False),
        sa.Column("topics", postgresql.ARRAY(sa.Text()), nullable=False),
        sa.Column("computed_difficulty", sa.Double(), nullable=True),
        sa.Column("difficulty_override", sa.Double(), nullable=True),
        sa.Column("shelf_override", sa.Text(), nullable=True),
        sa.Column("difficulty", sa.Double(), nullable=True),
        sa.Column("shelf", sa.Text(), nullable=False),
        sa.Column("search_text", sa.Text(), nullable=False),
        sa.Column("unavailable_reason", sa.Text(), nullable=True),
        sa.Column("flagged_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("checked_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_videos")),
    )
    op.create_index(op.f("ix_videos_flagged_at"), "videos", ["flagged_at"], unique=False)
    op.create_index(
        "ix_videos_shelf_order",
        "videos",
        ["lang", "shelf", "difficulty", "id"],
        unique=False,
        postgresql_include=["search_text", "topics"],
        postgresql_where=sa.text("is_in_catalog AND unavailable_reason IS NULL"),
    )
    op.create_table(
        "charges",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_charges_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", "subject", name=op.f("pk_charges")),
    )
    op.create_table(
        "clamped_operations",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_clamped_operations_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_clamped_operations")),
    )
    op.create_table(
        "known_words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("lemma", sa.Text(), nullable=False),
        sa.Column("is_known", sa.Boolean(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_known_words_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "language", "lemma", name=op.f("pk_known_words")),
    )
    op.create_index(
        op.f("ix_known_words_user_id_version"), "known_words", ["user_id", "version"], unique=False
    )
    op.create_table(
        "purchases",
        sa.Column("transaction_id", sa.Text(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("source", sa.Text(), nullable=False),
        sa.Column("is_trial", sa.Boolean(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_purchases_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_purchases")),
    )
    op.create_index(op.f("ix_purchases_user_id"), "purchases", ["user_id"], unique=False)
    op.create_table(
        "quota_counters",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("period_start", sa.Date(), nullable=False),
        sa.Column("used", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_quota_counters_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_quota_counters")),
    )
    op.create_table(
        "review_activities",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("card_state", sa.Text(), nullable=False),
        sa.Column("is_recalled", sa.Boolean(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_activities_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_review_activities")),
    )
    op.create_index(
        op.f("ix_review_activities_user_id_version"),
        "review_activities",
        ["user_id", "version"],
        unique=False,
    )
    op.create_table(
        "settings",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("key", sa.Text(), nullable=False),
        sa.Column("value", sa.Text(), nullable=False),
        sa.Column("edited_at", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_settings_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "key", name=op.f("pk_settings")),
    )
    op.create_index(op.f("ix_settings_user_id_version"), "settings", ["user_id", "version"], unique=False)
    op.create_table(
        "subtitle_tracks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("origin", sa.Text(), nullable=False),
        sa.Column("is_automatic", sa.Boolean(), nullable=False),
        sa.Column("status", sa.Text(), nullable=False),
        sa.Column("progress", sa.Double(), nullable=False),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("source_track_id", sa.Uuid(), nullable=True),
        sa.Column("requester_id", sa.Uuid(), nullable=True),
        sa.Column("failed_attempt_count", sa.Integer(), nullable=False),
        sa.Column("failure_code", sa.Text(), nullable=True),
        sa.Column("lease_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("resume_position_ms", sa.Integer(), nullable=False),
        sa.Column("step_attempt_count", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(
            ["requester_id"], ["users.id"], name=op.f("fk_subtitle_tracks_requester_id"), ondelete="SET NULL"
        ),
        sa.ForeignKeyConstraint(
            ["source_track_id"],
            ["subtitle_tracks.id"],
            name=op.f("fk_subtitle_tracks_source_track_id"),
            ondelete="CASCADE",
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_subtitle_tracks_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_subtitle_tracks")),
        sa.UniqueConstraint(
            "video_id",
            "lang",
            "origin",
            "source_track_id",
            name=op.f("uq_subtitle_tracks_video_id_lang_origin_source_track_id"),
            postgresql_nulls_not_distinct=True,
        ),
    )
    op.create_index(
        op.f("ix_subtitle_tracks_lease_expires_at"), "subtitle_tracks", ["lease_expires_at"], unique=False
    )
    op.create_index(
        op.f("ix_subtitle_tracks_requester_id"), "subtitle_tracks", ["requester_id"], unique=False
    )
    op.create_index(
        op.f("ix_subtitle_tracks_source_track_id"), "subtitle_tracks", ["source_track_id"], unique=False
    )
    op.create_table(
        "sync_states",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.Column("latest_timestamp", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_sync_states_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_sync_states")),
    )
    op.create_table(
        "tombstones",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column("deleted_at", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_tombstones_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", "kind", name=op.f("pk_tombstones")),
    )
    op.create_index(op.f("ix_tombstones_user_id_version"), "tombstones", ["user_id", "version"], unique=False)
    op.create_table(
        "translated_words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("lemma", sa.Text(), nullable=False),
        sa.Column("last_at", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_translated_words_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "language", "lemma", name=op.f("pk_translated_words")),
    )
    op.create_index(
        op.f("ix_translated_words_user_id_version"), "translated_words", ["user_id", "version"], unique=False
    )
    op.create_table(
        "user_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_user_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_user_sessions")),
    )
    op.create_index(op.f("ix_user_sessions_user_id"), "user_sessions", ["user_id"], unique=False)
    op.create_table(
        "video_reports",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("player_error_code", sa.Integer(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_video_reports_user_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_video_reports_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "video_id", name=op.f("pk_video_reports")),
    )
    op.create_index(op.f("ix_video_reports_video_id"), "video_reports", ["video_id"], unique=False)
    op.create_table(
        "video_vocabularies",
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("lang", sa.Text(), nullable=False),
        sa.Column("lemma_counts", sa.LargeBinary(), nullable=False),
        sa.ForeignKeyConstraint(
            ["video_id"], ["videos.id"], name=op.f("fk_video_vocabularies_video_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("video_id", "lang", name=op.f("pk_video_vocabularies")),
    )
    op.create_table(
        "watch_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("date", sa.Date(), nullable=False),
        sa.Column("seconds_watched", sa.Integer(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_watch_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_watch_sessions")),
    )
    op.create_index(
        op.f("ix_watch_sessions_user_id_version"), "watch_sessions", ["user_id", "version"], unique=False
    )
    op.create_table(
        "words",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("language", sa.Text(), nullable=False),
        sa.Column("lemma", sa.Text(), nullable=False),
        sa.Column("note", sa.Text(), nullable=False),
        sa.Column("note_edited_at", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.BigInteger(), nullable=False),
        sa.Column("state", sa.Text(), nullable=False),
        sa.Column("stability", sa.Double(), nullable=False),
        sa.Column("difficulty", sa.Double(), nullable=False),
        sa.Column("due_at", sa.BigInteger(), nullable=False),
        sa.Column("last_reviewed_at", sa.BigInteger(), nullable=True),
        sa.Column("last_reviewed_on", sa.Date(), nullable=True),
        sa.Column("scheduled_days", sa.Double(), nullable=False),
        sa.Column("reps", sa.Integer(), nullable=False),
        sa.Column("lapses", sa.Integer(), nullable=False),
        sa.Column("log_checksum", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_words_user_id"), ondelete="CASCADE"),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_words")),
    )
    op.create_index(op.f("ix_words_user_id_version"), "words", ["user_id", "version"], unique=False)
    op.create_table(
        "cues",
        sa.Column("track_id", sa.Uuid(), nullable=False),
        sa.Column("index", sa.Integer(), nullable=False),
        sa.Column("sentence_index", sa.Integer(), nullable=False),
        sa.Column("start_ms", sa.Integer(), nullable=False),
        sa.Column("end_ms", sa.Integer(), nullable=False),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("tokens", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.ForeignKeyConstraint(
            ["track_id"], ["subtitle_tracks.id"], name=op.f("fk_cues_track_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("track_id", "index", name=op.f("pk_cues")),
    )
    op.create_table(
        "review_logs",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("word_id", sa.Uuid(), nullable=False),
        sa.Column("rating", sa.Integer(), nullable=False),
        sa.Column("reviewed_at", sa.BigInteger(), nullable=False),
        sa.Column("reviewed_on", sa.Date(), nullable=False),
        sa.Column("elapsed_days", sa.Double(), nullable=False),
        sa.Column("scheduled_days", sa.Double(), nullable=False),
        sa.Column("due_at", sa.BigInteger(), nullable=False),
        sa.Column("is_revoked", sa.Boolean(), nullable=False),
        sa.Column("recorded_at", sa.BigInteger(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "word_id"],
            ["words.user_id", "words.id"],
            name=op.f("fk_review_logs_user_id_word_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_review_logs_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_review_logs")),
    )
    op.create_index(
        op.f("ix_review_logs_user_id_version"), "review_logs", ["user_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_review_logs_user_id_word_id"), "review_logs", ["user_id", "word_id"], unique=False
    )
    op.create_table(
        "word_contexts",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("word_id", sa.Uuid(), nullable=False),
        sa.Column("saved_at", sa.BigInteger(), nullable=False),
        sa.Column("surface", sa.Text(), nullable=False),
        sa.Column("sentence", sa.Text(), nullable=False),
        sa.Column("surface_start", sa.Integer(), nullable=False),
        sa.Column("surface_end", sa.Integer(), nullable=False),
        sa.Column("sentence_edited_at", sa.BigInteger(), nullable=False),
        sa.Column("meaning", sa.Text(), nullable=False),
        sa.Column("meaning_source", sa.Text(), nullable=False),
        sa.Column("meaning_edited_at", sa.BigInteger(), nullable=False),
        sa.Column("sentence_translation", sa.Text(), nullable=True),
        sa.Column("phonetic", sa.Text(), nullable=True),
        sa.Column("audio_url", sa.Text(), nullable=True),
        sa.Column("video_id", sa.Text(), nullable=False),
        sa.Column("video_title", sa.Text(), nullable=False),
        sa.Column("track_id", sa.Text(), nullable=False),
        sa.Column("cue_index", sa.Integer(), nullable=False),
        sa.Column("first_token_index", sa.Integer(), nullable=False),
        sa.Column("last_token_index", sa.Integer(), nullable=False),
        sa.Column("timestamp_ms", sa.Integer(), nullable=False),
        sa.Column("end_timestamp_ms", sa.Integer(), nullable=False),
        sa.Column("thumbnail_url", sa.Text(), nullable=True),
        sa.Column("frame_url", sa.Text(), nullable=True),
        sa.Column("needs_frame", sa.Boolean(), nullable=False),
        sa.Column("version", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id", "word_id"],
            ["words.user_id", "words.id"],
            name=op.f("fk_word_contexts_user_id_word_id"),
            ondelete="CASCADE",
            initially="DEFERRED",
            deferrable=True,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_word_contexts_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_word_contexts")),
    )
    op.create_index(
        op.f("ix_word_contexts_user_id_saved_at"),
        "word_contexts",
        ["user_id", "saved_at"],
        unique=False,
        postgresql_where=sa.text("needs_frame"),
    )
    op.create_index(
        op.f("ix_word_contexts_user_id_version"), "word_contexts", ["user_id", "version"], unique=False
    )
    op.create_index(
        op.f("ix_word_contexts_user_id_word_id"), "word_contexts", ["user_id", "word_id"], unique=False
    )
