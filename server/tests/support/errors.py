def get_error(response):
    """Return the HTTP status and the error code, which is None for a success."""
    code = response.json()["code"] if response.is_error else None
    return response.status_code, code
