"""ONNX Runtime sessions."""

import os
from pathlib import Path

os.environ["ORT_DISABLE_TELEMETRY"] = "1"  # ONNX Runtime reads this when it is imported.

import onnxruntime


def create_session(model_path: Path) -> onnxruntime.InferenceSession:
    """Load a model that runs on the calling thread; the pipeline has one thread per core."""
    options = onnxruntime.SessionOptions()
    options.intra_op_num_threads = 1
    options.inter_op_num_threads = 1
    options.enable_cpu_mem_arena = False
    return onnxruntime.InferenceSession(model_path, options, providers=["CPUExecutionProvider"])


def write_ort_model(onnx_model: bytes, output_path: Path) -> None:
    """Convert a serialized ONNX model to the ORT format, which moonshine-voice loads."""
    options = onnxruntime.SessionOptions()
    # Higher levels emit operators for this CPU and this version; moonshine-voice bundles its own runtime.
    options.graph_optimization_level = onnxruntime.GraphOptimizationLevel.ORT_ENABLE_BASIC
    options.optimized_model_filepath = str(output_path)
    # Dequantizes the 32768 x 288 output projection once, instead of once per token.
    options.add_session_config_entry("session.disable_quant_qdq", "1")
    options.log_severity_level = 3
    onnxruntime.InferenceSession(onnx_model, options, providers=["CPUExecutionProvider"])
