"""The codes that people type to join a company."""

import secrets

# Omits 0, 1, I, L and O, which are easily confused when read aloud or typed.
ALPHABET = "23456789ABCDEFGHJKMNPQRSTUVWXYZ"
CODE_LENGTH = 8


def generate_join_code() -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(CODE_LENGTH))


def normalize_join_code(code: str) -> str:
    return "".join(filter(str.isalnum, code)).upper()
