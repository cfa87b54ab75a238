from tests.support.http import get_results


async def test_list_holds_only_the_members_of_the_business(
    owner_client, employee_client, other_business_client
):
    members = await get_results(owner_client, "/members")

    assert [member["name"] for member in members] == ["Ana", "Lucía"]


async def test_other_business_cannot_read_member(owner_client, other_business_client):
    response = await other_business_client.get(f"/members/{owner_client.member['id']}")

    assert response.status_code == 404
