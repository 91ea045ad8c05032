"""Dimensions of Moonshine Tiny."""

ENCODER_FRAME_SIZE = 384  # In samples.
LAYER_COUNT = 6
HEAD_COUNT = 8
HEAD_SIZE = 36
ROTARY_SIZE = 32
ROTARY_BASE = 10_000
TEXT_TOKEN_COUNT = 32_000  # Higher tokens are reserved.
