from tests.access.expectation import ACCOUNTS, HIDDEN, MEMBERS, STAFF, VISIBLE, Expectation

NON_RECIPIENTS = f"{STAFF} other_client foreign_owner"
ANY_MEMBER = {200: f"{MEMBERS} foreign_owner"}

EXPECTATIONS = [
    Expectation(
        "listNotifications",
        {VISIBLE: "client", HIDDEN: NON_RECIPIENTS},
        marker=lambda ready_notification: ready_notification["id"],
        sections="orders",
        without_sections=HIDDEN,
    ),
    Expectation(
        "markNotificationRead",
        {200: "client", 404: NON_RECIPIENTS},
        lambda ready_notification: {"notification_id": ready_notification["id"]},
        sections="orders",
        without_sections=404,
    ),
    Expectation("countUnreadNotifications", ANY_MEMBER),
    Expectation("markAllNotificationsRead", ANY_MEMBER),
    Expectation("registerPushToken", {204: ACCOUNTS}, lambda: {"token": "a1", "platform": "ios"}),
]
