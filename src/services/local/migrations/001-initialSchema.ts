export const INITIAL_SCHEMA = [
    `CREATE TABLE competitions (
        id text PRIMARY KEY NOT NULL,
        kind text NOT NULL,
        name text NOT NULL,
        parent_id text,
        date integer NOT NULL,
        format text NOT NULL,
        FOREIGN KEY (parent_id) REFERENCES competitions(id) ON DELETE SET NULL
    )`,
    'CREATE INDEX competitions_parent ON competitions (parent_id)',
    `CREATE TABLE goals (
        set_id text NOT NULL,
        id text NOT NULL,
        t_ms real NOT NULL,
        team text NOT NULL,
        type text NOT NULL,
        source text NOT NULL,
        state text NOT NULL,
        is_own_goal integer NOT NULL,
        confidence real,
        possession_id text,
        PRIMARY KEY(set_id,  id),
        FOREIGN KEY (set_id) REFERENCES sets(id) ON DELETE CASCADE
    )`,
    `CREATE TABLE lineup_segments (
        set_id text NOT NULL,
        side text NOT NULL,
        segment_index integer NOT NULL,
        start_ms real,
        attack_player_id text NOT NULL,
        defense_player_id text NOT NULL,
        PRIMARY KEY(set_id,  side,  segment_index),
        FOREIGN KEY (set_id, side) REFERENCES team_slots(set_id, side) ON DELETE CASCADE
    )`,
    'CREATE INDEX lineup_segments_attack_player ON lineup_segments (attack_player_id)',
    'CREATE INDEX lineup_segments_defense_player ON lineup_segments (defense_player_id)',
    `CREATE TABLE pending_file_deletions (
        file_name text PRIMARY KEY NOT NULL
    )`,
    `CREATE TABLE players (
        id text PRIMARY KEY NOT NULL,
        name text NOT NULL,
        created_at integer NOT NULL
    )`,
    `CREATE TABLE possession_lists (
        set_id text PRIMARY KEY NOT NULL,
        possessions text NOT NULL,
        FOREIGN KEY (set_id) REFERENCES sets(id) ON DELETE CASCADE
    )`,
    `CREATE TABLE recordings (
        id text PRIMARY KEY NOT NULL,
        file_name text NOT NULL,
        duration_ms real NOT NULL,
        fps real NOT NULL,
        width_px integer NOT NULL,
        height_px integer NOT NULL,
        has_done_set integer DEFAULT false NOT NULL
    )`,
    'CREATE UNIQUE INDEX recordings_file_name_unique ON recordings (file_name)',
    `CREATE TABLE set_statistics (
        set_id text PRIMARY KEY NOT NULL,
        version integer NOT NULL,
        rod_stats text NOT NULL,
        intervals text NOT NULL,
        FOREIGN KEY (set_id) REFERENCES sets(id) ON DELETE CASCADE
    )`,
    `CREATE TABLE sets (
        id text PRIMARY KEY NOT NULL,
        competition_id text,
        recording_id text,
        recorded_at integer NOT NULL,
        status text NOT NULL,
        format text NOT NULL,
        camera_position text NOT NULL,
        goals_per_leg integer,
        start_ms real NOT NULL,
        end_ms real NOT NULL,
        score_a integer NOT NULL,
        score_b integer NOT NULL,
        failure_reason text,
        analysis_version integer,
        calibration_ms real NOT NULL,
        corners text,
        ball_hint text,
        coverage text,
        breaks text NOT NULL,
        FOREIGN KEY (competition_id) REFERENCES competitions(id) ON DELETE SET NULL,
        FOREIGN KEY (recording_id) REFERENCES recordings(id)
    )`,
    'CREATE INDEX sets_competition ON sets (competition_id, recorded_at)',
    'CREATE INDEX sets_recording ON sets (recording_id)',
    `CREATE TABLE team_slots (
        set_id text NOT NULL,
        side text NOT NULL,
        color text NOT NULL,
        PRIMARY KEY(set_id,  side),
        FOREIGN KEY (set_id) REFERENCES sets(id) ON DELETE CASCADE
    )`,
    `CREATE TABLE tracks (
        set_id text PRIMARY KEY NOT NULL,
        frames blob NOT NULL,
        FOREIGN KEY (set_id) REFERENCES sets(id) ON DELETE CASCADE
    )`,
]
