"""ONNX Runtime sessions."""

import os
from pathlib import Path

os.environ["ORT_DISABLE_TELEMETRY"] = "1"  # ONNX Runtime reads this when it is imported.

from onnxruntime import InferenceSession, SessionOptions

__all__ = ["InferenceSession", "create_session"]


def create_session(model_path: Path) -> InferenceSession:
    """Load a model that runs on the calling thread; the pipeline has one thread per core."""
    options = SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    options.enable_cpu_mem_arena = False
    return InferenceSession(model_path, options, providers=["CPUExecutionProvider"])
