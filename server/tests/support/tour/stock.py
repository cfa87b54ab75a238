async def call_stock_routes(tour):
    item = tour.items[0]
    target = {"storeId": tour.store_id, "itemId": item["id"]}
    await tour.create_record("POST /stock/adjustments", delta="100", reason="Opening", **target)
    await tour.call_route(
        "PATCH /stock/items/{item_id}", item, storeId=tour.store_id, isSoldHere=True
    )

    waste = await tour.create_record("POST /waste", quantity="1", reason="spoiled", **target)
    await tour.call_route("POST /waste/{waste_id}/cancel", waste, reason="Mistake")

    cuts = {"itemId": item["id"], "quantity": "90", "lines": tour.build_lines()[1:]}
    await tour.call_route("POST /cuttings/preview", **cuts)
    cutting = await tour.create_record("POST /cuttings", storeId=tour.store_id, **cuts)
    await tour.call_route("POST /cuttings/{cutting_id}/cancel", cutting, reason="Mistake")
    await tour.create_record("POST /cuttings", storeId=tour.store_id, **cuts)
    tour.parameters.update(waste_id=waste["id"], cutting_id=cutting["id"])


async def call_transfer_routes(tour):
    stores = {"fromStoreId": tour.store_id, "toStoreId": tour.parameters["store_id"]}
    for action in ["cancel", "receive"]:
        transfer = await tour.create_record("POST /transfers", lines=tour.build_lines(), **stores)
        await tour.call_route(
            "PATCH /transfers/{transfer_id}", transfer, lines=tour.build_lines(quantity="2")
        )
        await tour.call_route("POST /transfers/{transfer_id}/send", transfer)
        await tour.call_route(f"POST /transfers/{{transfer_id}}/{action}", transfer)
    tour.parameters["transfer_id"] = transfer["id"]


async def call_count_routes(tour):
    line_path = "/stock-counts/{stock_count_id}/lines/{item_id}"
    for action in ["cancel", "confirm"]:
        count = await tour.call_route(
            "POST /stock-counts", storeId=tour.store_id, categoryId=tour.parameters["category_id"]
        )
        for item in tour.items:
            await tour.call_route(f"PUT {line_path}", count, item, quantity="3")
        await tour.call_route(f"DELETE {line_path}", count, tour.items[0])
        await tour.call_route(f"POST /stock-counts/{{stock_count_id}}/{action}", count)
    tour.parameters["stock_count_id"] = count["id"]
