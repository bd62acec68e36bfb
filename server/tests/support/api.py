"""An API client for one caller, and readers for its responses."""

import json

UNKNOWN_ID = "00000000-0000-4000-8000-000000000000"


def read_body(response):
    """Return the body of a response that must have succeeded."""
    assert response.is_success, response.text
    return response.json()


def read_error(response):
    """Return (status_code, code)."""
    return response.status_code, response.json().get("code")


def read_invalid_fields(response):
    """Return the field paths of a response that must be a 422."""
    assert response.status_code == 422, response.text
    return list(response.json()["fields"])


class ApiClient:
    """Sends requests with the token of session. Keyword arguments are the query or JSON body.

    get, post, patch and delete return the response. The other methods require success.
    """

    def __init__(self, http_client, session=None):
        self.http_client = http_client
        self.session = session
        self.headers = {"Authorization": f"Bearer {session['token']}"} if session else {}

    @property
    def user_id(self):
        return self.session["user"]["id"]

    def get(self, path, /, **query):
        return self.http_client.get(path, params=query, headers=self.headers)

    def post(self, path, /, **body):
        return self.send_content("POST", path, json.dumps(body))

    def patch(self, path, /, **body):
        return self.send_content("PATCH", path, json.dumps(body))

    def delete(self, path, /, **query):
        return self.http_client.delete(path, params=query, headers=self.headers)

    def send_content(self, method, path, content):
        # The HTTP client's own JSON encoder refuses NaN and lone surrogates, which tests send.
        headers = {**self.headers, "Content-Type": "application/json"}
        return self.http_client.request(method, path, content=content, headers=headers)

    def fetch_record(self, path, /, **query):
        return read_body(self.get(path, **query))

    def create_record(self, path, /, **body):
        return read_body(self.post(path, **body))

    def list_values(self, path, field_name, /, **query):
        """Return field_name of each item on one page."""
        return [item[field_name] for item in self.fetch_record(path, **query)["items"]]

    def list_pages(self, path, field_name, /, **query):
        """Follow nextCursor, and return field_name of each item, grouped by page."""
        pages = []
        while True:
            page = self.fetch_record(path, **query)
            pages.append([item[field_name] for item in page["items"]])
            if page["nextCursor"] is None:
                return pages
            query["cursor"] = page["nextCursor"]
