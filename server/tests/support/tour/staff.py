from tests.support.accounts import PASSWORD, generate_email


async def call_member_routes(tour):
    member = await tour.call_route("POST /members", name="Marcos", role="employee", canSell=True)
    invite = await tour.call_route("POST /members/{member_id}/invite-code", member)
    await tour.call_route(
        "POST /auth/invite",
        inviteCode=invite["inviteCode"],
        email=generate_email(),
        password=PASSWORD,
    )
    await tour.call_route("PATCH /members/{member_id}", member, hourlyCost="11.50")
    await tour.call_route("POST /members/{member_id}/reset-code", member)
    tour.parameters["member_id"] = member["id"]


async def call_time_routes(tour):
    await tour.create_record("POST /time-entries/clock-in", storeId=tour.store_id)
    await tour.create_record("POST /time-entries/clock-out")
    date = next(tour.past_dates)
    entry = await tour.create_record(
        "POST /time-entries",
        memberId=tour.parameters["member_id"],
        storeId=tour.store_id,
        clockIn=f"{date}T08:00Z",
        clockOut=f"{date}T14:00Z",
        reason="Forgot to clock in",
    )
    await tour.call_route(
        "PATCH /time-entries/{time_entry_id}", entry, clockOut=f"{date}T15:00Z", reason="Overtime"
    )
    tour.parameters["time_entry_id"] = entry["id"]


async def call_leave_routes(tour):
    for action in ["approve", "reject", "cancel"]:
        date = next(tour.future_dates)
        request = await tour.create_record(
            "POST /leave-requests", type="vacation", **{"from": date, "to": date}
        )
        await tour.call_route(f"POST /leave-requests/{{leave_request_id}}/{action}", request)
    tour.parameters["leave_request_id"] = request["id"]
