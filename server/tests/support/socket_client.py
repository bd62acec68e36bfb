"""The app's side of a socket."""

from fastapi import WebSocketDisconnect


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    def send_frame(self, frame_type, /, **data):
        self.websocket.send_json({"type": frame_type, "data": data})

    def read_frames(self):
        """Return the frames since the last call. They are ordered, so a pong marks their end."""
        self.send_frame("ping")
        return list(iter(self.websocket.receive_json, {"type": "pong", "data": {}}))

    def read_data(self, frame_type):
        return [frame["data"] for frame in self.read_frames() if frame["type"] == frame_type]

    def read_resources(self):
        return {data["resource"] for data in self.read_data("resource.changed")}

    def read_close_code(self):
        """Return the close code, or None if the socket still answers a ping."""
        try:
            self.read_frames()
        except WebSocketDisconnect as disconnect:
            return disconnect.code
        return None
