from users.tests.factories import PasskeyFactory


def test_list_returns_newest_passkey_first(user, user_client):
    older, newer = PasskeyFactory.create_batch(2, user=user)

    passkeys = user_client.get("/account/passkeys").json()

    assert [passkey["id"] for passkey in passkeys] == [str(newer.id), str(older.id)]


def test_delete_removes_only_that_passkey(user, user_client):
    removed, remaining = PasskeyFactory.create_batch(2, user=user)

    response = user_client.delete(f"/account/passkeys/{removed.id}")

    assert response.status_code == 204
    assert list(user.passkeys.all()) == [remaining]
