from tests.support.http import get_json, patch_json


async def test_profile_holds_what_the_app_needs_to_start(owner_client, store):
    profile = await get_json(owner_client, "/profile")

    assert profile == {
        "email": owner_client.email,
        "hasRecoveryCode": False,
        "member": owner_client.member,
        "business": await get_json(owner_client, "/business"),
        "stores": [store],
    }


async def test_member_can_rename_themselves(owner_client):
    await patch_json(owner_client, "/profile", name="Ana Ortega")

    assert (await get_json(owner_client, "/profile"))["member"]["name"] == "Ana Ortega"
