"""The app's side of a socket to a real process, where frames arrive asynchronously."""

import json

import pytest
from websockets import ConnectionClosed

from tests.faults.servers import TIMEOUT_SECONDS


class NetworkSocket:
    def __init__(self, websocket):
        self.websocket = websocket

    def send_frame(self, frame_type, /, **data):
        self.websocket.send(json.dumps({"type": frame_type, "data": data}))

    def wait_for_frame(self, frame_type, timeout=TIMEOUT_SECONDS):
        """Return the data of the next frame that has frame_type."""
        while True:
            frame = json.loads(self.websocket.recv(timeout))
            assert frame["type"] != "error", frame
            if frame["type"] == frame_type:
                return frame["data"]

    def wait_for_close_code(self):
        with pytest.raises(ConnectionClosed) as closure:
            self.wait_for_frame(None)
        return closure.value.rcvd.code
