"""Conversion of Resemblyzer's PyTorch checkpoint to an ONNX model, without PyTorch."""

import io
import pickle
from collections import OrderedDict
from typing import Any, NamedTuple

import numpy as np
import onnx
from onnx import TensorProto, helper, numpy_helper

from councilbook.transcription.sample_file import FloatArray

LAYER_COUNT = 3
HIDDEN_SIZE = 256


class TensorReference(NamedTuple):
    storage_key: str
    offset: int
    shape: tuple[int, ...]


def _create_tensor_reference(
    storage_key: str, offset: int, shape: tuple[int, ...], *_: object
) -> TensorReference:
    return TensorReference(storage_key, offset, shape)


class CheckpointUnpickler(pickle.Unpickler):
    """Resolves only the three globals of a float32 state dictionary, so it executes no other code."""

    def find_class(self, module: str, name: str) -> Any:
        allowed_globals = {
            ("collections", "OrderedDict"): OrderedDict,
            ("torch", "FloatStorage"): None,
            ("torch._utils", "_rebuild_tensor_v2"): _create_tensor_reference,
        }
        if (module, name) not in allowed_globals:
            raise pickle.UnpicklingError(f"global {module}.{name} is not allowed in a checkpoint")
        return allowed_globals[module, name]

    def persistent_load(self, persistent_id: Any) -> Any:
        _kind, _storage_type, storage_key, *_ = persistent_id
        return storage_key


def read_torch_weights(checkpoint: bytes) -> dict[str, FloatArray]:
    """Parse a legacy `torch.save` stream: five pickles, then each storage after its 8-byte length."""
    stream = io.BytesIO(checkpoint)
    _magic, _version, _system, content, storage_keys = (CheckpointUnpickler(stream).load() for _ in range(5))
    storages = {}
    for storage_key in storage_keys:
        element_count = int.from_bytes(stream.read(8), "little")
        storages[storage_key] = np.frombuffer(stream.read(element_count * 4), dtype="<f4")
    return {
        name: storages[tensor.storage_key][tensor.offset :][: np.prod(tensor.shape)].reshape(tensor.shape)
        for name, tensor in content["model_state"].items()
    }


def _reorder_gates(weights: FloatArray) -> FloatArray:
    """Convert PyTorch's LSTM gate order to ONNX's, and add the direction axis."""
    input_gate, forget_gate, cell_gate, output_gate = np.split(weights, 4)
    return np.concatenate([input_gate, output_gate, forget_gate, cell_gate])[np.newaxis]


def convert_speaker_model(checkpoint: bytes) -> bytes:
    """Return a model from `mel` (frame, window, band) and `frame_counts` (window) to `embeddings`."""
    weights = read_torch_weights(checkpoint)
    constants: dict[str, np.ndarray] = {
        "projection_weight": weights["linear.weight"],
        "projection_bias": weights["linear.bias"],
        "axis_0": np.array([0], dtype=np.int64),
        "axis_1": np.array([1], dtype=np.int64),
    }
    nodes = []
    layer_input = "mel"
    for layer in range(LAYER_COUNT):
        biases = [_reorder_gates(weights[f"lstm.bias_{kind}_l{layer}"]) for kind in ("ih", "hh")]
        parameters = {
            f"input_weight_{layer}": _reorder_gates(weights[f"lstm.weight_ih_l{layer}"]),
            f"recurrent_weight_{layer}": _reorder_gates(weights[f"lstm.weight_hh_l{layer}"]),
            f"bias_{layer}": np.concatenate(biases, axis=1),
        }
        constants |= parameters
        inputs = [layer_input, *parameters, "frame_counts"]
        outputs = [f"states_{layer}", f"last_state_{layer}"]
        nodes.append(helper.make_node("LSTM", inputs, outputs, hidden_size=HIDDEN_SIZE))
        layer_input = f"output_{layer}"
        nodes.append(helper.make_node("Squeeze", [f"states_{layer}", "axis_1"], [layer_input]))
    nodes += [
        helper.make_node("Squeeze", [f"last_state_{LAYER_COUNT - 1}", "axis_0"], ["state"]),
        helper.make_node("Gemm", ["state", "projection_weight", "projection_bias"], ["projected"], transB=1),
        helper.make_node("Relu", ["projected"], ["rectified"]),
        helper.make_node("LpNormalization", ["rectified"], ["embeddings"]),
    ]
    graph = helper.make_graph(
        nodes,
        "resemblyzer",
        inputs=[
            helper.make_tensor_value_info("mel", TensorProto.FLOAT, ["frame", "window", "band"]),
            helper.make_tensor_value_info("frame_counts", TensorProto.INT32, ["window"]),
        ],
        outputs=[helper.make_tensor_value_info("embeddings", TensorProto.FLOAT, ["window", HIDDEN_SIZE])],
        initializer=[numpy_helper.from_array(value, name) for name, value in constants.items()],
    )
    model = helper.make_model(graph, ir_version=8, opset_imports=[helper.make_opsetid("", 17)])
    onnx.checker.check_model(model)
    return bytes(model.SerializeToString())
