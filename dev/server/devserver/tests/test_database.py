import pytest

from devserver import database


def test_reset_refuses_database_without_disposable_suffix(monkeypatch):
    monkeypatch.setattr(database, "DATABASE_NAME", "not_disposable")

    with pytest.raises(SystemExit, match="ends in _e2e or _bench; got not_disposable"):
        database.drop_database_and_photos()


def test_unreachable_server_exits_with_one_line(monkeypatch, tmp_path):
    monkeypatch.setattr(database, "DATABASE_URL", f"postgresql:///absent?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL .* DATABASE_URL=\S+$"):
        database.create_database_if_absent()
