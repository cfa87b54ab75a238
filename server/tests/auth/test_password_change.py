from tests.support.accounts import PASSWORD, post_login, post_refresh
from tests.support.http import create_client, read_error, read_invalid_fields, read_json


async def post_password_change(client, *, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": "a new password"}
    return await client.post("/auth/change-password", json=body)


async def test_new_password_signs_in(app, owner_client):
    await post_password_change(owner_client)

    response = await post_login(app, email=owner_client.email, password="a new password")

    assert response.status_code == 200


async def test_change_ends_other_sign_ins(app, owner_client):
    other_phone = create_client(app, read_json(await post_login(app, email=owner_client.email)))

    await post_password_change(owner_client)

    assert (await other_phone.get("/profile")).status_code == 401
    assert (await post_refresh(other_phone)).status_code == 401


async def test_change_keeps_the_current_sign_in(owner_client):
    await post_password_change(owner_client)

    assert (await owner_client.get("/profile")).status_code == 200


async def test_wrong_current_password_is_refused_at_its_field(owner_client):
    response = await post_password_change(owner_client, current_password="wrong")

    assert read_invalid_fields(response) == ["currentPassword"]


async def test_wrong_current_passwords_are_rate_limited(owner_client):
    for _ in range(10):
        await post_password_change(owner_client, current_password="wrong")

    assert read_error(await post_password_change(owner_client)) == (429, "too_many_attempts")
