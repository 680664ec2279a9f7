import pytest

from devserver import database


def test_drop_refuses_database_without_disposable_suffix():
    with pytest.raises(SystemExit, match="Cannot drop database not_disposable"):
        database.drop_database("not_disposable")


def test_unreachable_server_exits_with_one_line(monkeypatch, tmp_path):
    monkeypatch.setattr(database, "DATABASE_URL", f"postgresql:///absent?host={tmp_path}")

    with pytest.raises(SystemExit, match=r"^Cannot connect to PostgreSQL .* DATABASE_URL=\S+$"):
        database.has_database("absent")
