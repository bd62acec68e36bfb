"""One device's side of call signalling."""

from rimsmith.core.models import generate_id


class CallDevice:
    def __init__(self, api, socket):
        self.api = api
        self.user_id = api.user_id
        self.socket = socket

    def read_frames(self):
        """Return the call and error frames since the last read or send."""
        frames = self.socket.read_frames()
        return [frame for frame in frames if frame["type"].startswith(("call.", "error"))]

    def read_types(self):
        return [frame["type"] for frame in self.read_frames()]

    def send_frame(self, frame_type, **data):
        """Wait until the frame is handled, and return the data of the latest frame received."""
        self.socket.send_frame(frame_type, **data)
        frames = self.read_frames()
        return frames[-1]["data"] if frames else None

    def send_invite(self, chat, **fields):
        data = {"callId": generate_id(), "chatId": chat["id"], "isVideo": False} | fields
        return self.send_frame("call.invite", **data)

    def start_call(self, chat, **fields):
        return self.send_invite(chat, **fields)["call"]

    def accept_call(self, call):
        return self.send_frame("call.accept", callId=call["id"])

    def end_call(self, call, **fields):
        return self.send_frame("call.end", callId=call["id"], **fields)

    def send_signal(self, call, recipient):
        return self.send_frame(
            "call.signal", callId=call["id"], toUserId=recipient.user_id, signal={"sdp_mid": "0"}
        )

    def fetch_call(self, call):
        return self.api.fetch_record(f"/calls/{call['id']}")

    def fetch_states(self, call):
        return {item["name"]: item["state"] for item in self.fetch_call(call)["participants"]}

    def list_call_lines(self, call):
        return self.api.list_values(f"/chats/{call['chatId']}/messages", "call")

    def list_outcomes(self, call):
        return [line["outcome"] for line in self.list_call_lines(call)]

    def close_socket(self):
        self.socket.websocket.exit_stack.close()
