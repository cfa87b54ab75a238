from tests.support.accounts import PASSWORD, build_registration


async def call_account_routes(tour):
    """Use a new business, because several of these routes end the member's sign-ins."""
    registration = build_registration()
    email = registration["email"]
    first_tokens = await tour.call_route("POST /auth/register-business", **registration)
    await tour.call_route("POST /auth/logout", refreshToken=first_tokens["refreshToken"])

    tokens = await tour.call_route("POST /auth/login", email=email, password=PASSWORD)
    tokens = await tour.call_route("POST /auth/refresh", refreshToken=tokens["refreshToken"])
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    recovery = await tour.send_request(
        "POST /auth/recovery-code", json={"currentPassword": PASSWORD}, headers=headers
    )
    await tour.send_request(
        "POST /auth/change-password",
        json={"currentPassword": PASSWORD, "newPassword": "another password"},
        headers=headers,
    )
    await tour.call_route(
        "POST /auth/reset-password",
        email=email,
        code=recovery["recoveryCode"],
        newPassword=PASSWORD,
    )
    await tour.call_route("PATCH /profile", name="Ana Ortega")
