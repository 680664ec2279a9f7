from unittest.mock import Mock

import pytest
from django.db import connection, transaction

from core.transactions import run_after_commit

pytestmark = pytest.mark.django_db(transaction=True)


def test_callback_runs_with_connection_released():
    observed_connections = []

    with transaction.atomic():
        run_after_commit(lambda: observed_connections.append(connection.connection))

    assert observed_connections == [None]


def test_callback_is_skipped_after_rollback():
    callback = Mock()

    with transaction.atomic():
        run_after_commit(callback)
        transaction.set_rollback(True)

    callback.assert_not_called()


def test_callback_exception_is_logged_instead_of_raised(caplog):
    with transaction.atomic():
        run_after_commit(Mock(side_effect=ConnectionError("broker is unreachable")))

    assert "broker is unreachable" in caplog.text
