def post_options(client, ceremony):
    return client.post("/auth/passkey/options", {"ceremony": ceremony})


def get_options(client, ceremony):
    return post_options(client, ceremony).json()["options"]


def post_credential(client, ceremony, credential):
    return client.post("/auth/passkey/verify", {"ceremony": ceremony, "credential": credential})


def register_authenticator(client, authenticator):
    credential = authenticator.create_credential(get_options(client, "registration"))
    return post_credential(client, "registration", credential)
