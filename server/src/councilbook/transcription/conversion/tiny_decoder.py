"""Rebuilds Moonshine Tiny's decoder, with unchanged weights, as two graphs suited to beam search.

The published graph transposes and rescales the whole cross-attention cache for every token and needs
a copy of it for every hypothesis. Here `cross_attention` computes that cache once, and `decoder_step`
shares it by treating the hypotheses as the query axis.
"""

import numpy as np
import onnx
import onnx.numpy_helper
import onnx.parser

from councilbook.transcription.recognition.tiny_architecture import HEAD_COUNT, HEAD_SIZE, LAYER_COUNT

HEADER = '<ir_version: 8, opset_import: ["": 17, "com.microsoft": 1]>'
CONSTANTS: dict[str, np.ndarray] = {
    "head_shape": np.array([-1, HEAD_COUNT, HEAD_SIZE], dtype=np.int64),
    "step_head_shape": np.array([-1, HEAD_COUNT, 1, HEAD_SIZE], dtype=np.int64),
    "hidden_shape": np.array([-1, HEAD_COUNT * HEAD_SIZE], dtype=np.int64),
    "attention_scale": np.array(HEAD_SIZE**-0.5, dtype=np.float32),
}


def convert_tiny_decoder(merged_decoder: bytes) -> dict[str, bytes]:
    """Return serialized models by file name."""
    weights = _collect_weights(onnx.load_from_string(merged_decoder))
    weights |= {name: onnx.numpy_helper.from_array(value) for name, value in CONSTANTS.items()}
    return {
        "cross_attention.onnx": _compile_model(_format_cross_attention_graph(), weights),
        "decoder_step.onnx": _compile_model(_format_step_graph(), weights),
    }


def _collect_weights(model: onnx.ModelProto) -> dict[str, onnx.TensorProto]:
    """Index the weights by module path, such as `layers_0_self_attn_q_proj_scale`."""
    [first_step] = [
        attribute.g for attribute in model.graph.node[0].attribute if attribute.name == "else_branch"
    ]
    tensors = {tensor.name: tensor for tensor in [*model.graph.initializer, *first_step.initializer]}
    weights = {
        name.removeprefix("model.decoder.").replace("_merged_0", "").replace(".", "_"): tensor
        for name, tensor in tensors.items()
    }
    # Matrices have generated names; the node that consumes one carries the module path.
    for node in first_step.node:
        if node.op_type == "MatMulInteger":
            module = "_".join(node.output[0].split("/")[3:-1]).replace(".", "_")
            for part in ("quantized", "scale", "zero_point"):
                weights[f"{module}_{part}"] = tensors[node.input[1].removesuffix("quantized") + part]
    return weights


def _compile_model(graph_text: str, weights: dict[str, onnx.TensorProto]) -> bytes:
    model = onnx.parser.parse_model(HEADER + graph_text)
    input_names = {name for node in model.graph.node for name in node.input}
    for name in sorted(input_names & weights.keys()):
        tensor = model.graph.initializer.add()
        tensor.CopyFrom(weights[name])
        tensor.name = name
    return bytes(model.SerializeToString())


def _format_linear(source: str, module: str) -> str:
    weight = f"{module}_quantized, {module}_scale, {module}_zero_point"
    return f"com.microsoft.DynamicQuantizeMatMul({source}, {weight})"


def _format_cross_attention_graph() -> str:
    outputs = ", ".join(
        f"float[head, size, frame] cross_key_{n}, float[head, frame, size] cross_value_{n}"
        for n in range(LAYER_COUNT)
    )
    body = "".join(
        f"""
        key_{n} = {_format_linear("encoded", f"layers_{n}_encoder_attn_k_proj")}
        key_heads_{n} = Reshape(key_{n}, head_shape)
        scaled_key_{n} = Mul(key_heads_{n}, attention_scale)
        cross_key_{n} = Transpose<perm = [1, 2, 0]>(scaled_key_{n})
        value_{n} = {_format_linear("encoded", f"layers_{n}_encoder_attn_v_proj")}
        value_heads_{n} = Reshape(value_{n}, head_shape)
        cross_value_{n} = Transpose<perm = [1, 0, 2]>(value_heads_{n})
        """
        for n in range(LAYER_COUNT)
    )
    return f"cross_attention (float[frame, hidden] encoded) => ({outputs}) {{ {body} }}"


def _format_step_graph() -> str:
    """`parents` selects each hypothesis's cache row; `rotation` is the position's rotary embedding."""
    caches = ", ".join(
        f"float[head, size, frame] cross_key_{n}, float[head, frame, size] cross_value_{n}, "
        f"float[parent, head, past, size] past_key_{n}, float[parent, head, past, size] past_value_{n}"
        for n in range(LAYER_COUNT)
    )
    updated_caches = ", ".join(
        f"float[beam, head, length, size] key_{n}, float[beam, head, length, size] value_{n}"
        for n in range(LAYER_COUNT)
    )
    layers = "".join(
        _format_self_attention(n) + _format_cross_attention(n) + _format_feed_forward(n)
        for n in range(LAYER_COUNT)
    )
    embedding_quantization = "embed_tokens_weight_scale, embed_tokens_weight_zero_point"
    return f"""
    decoder_step (int64[beam] tokens, int64[beam] parents, float[size, size] rotation, {caches})
        => (float[beam, vocabulary] log_probabilities, int64[beam] attended_frames, {updated_caches}) {{
        embedded = Gather(embed_tokens_weight_quantized, tokens)
        hidden_0 = DequantizeLinear(embedded, {embedding_quantization})
        {layers}
        normalized = LayerNormalization(hidden_{LAYER_COUNT}, norm_weight)
        output_weight = Transpose(embed_tokens_weight_quantized)
        logits = com.microsoft.DynamicQuantizeMatMul(normalized, output_weight, {embedding_quantization})
        log_probabilities = LogSoftmax(logits)
        attention = ReduceMean<axes = [0], keepdims = 0>(cross_weights_{LAYER_COUNT - 1})
        attended_frames = ArgMax<axis = 1, keepdims = 0>(attention)
    }}"""


def _format_self_attention(n: int) -> str:
    module = f"layers_{n}_self_attn"
    projections = "".join(
        f"""
        self_{kind}_flat_{n} = {_format_linear(f"self_input_{n}", f"{module}_{kind}_proj")}
        self_{kind}_{n} = Reshape(self_{kind}_flat_{n}, step_head_shape)
        """
        for kind in "qkv"
    )
    return f"""
        self_input_{n} = LayerNormalization(hidden_{n}, layers_{n}_input_layernorm_weight)
        {projections}
        rotated_query_{n} = MatMul(self_q_{n}, rotation)
        rotated_key_{n} = MatMul(self_k_{n}, rotation)
        parent_key_{n} = Gather(past_key_{n}, parents)
        parent_value_{n} = Gather(past_value_{n}, parents)
        key_{n} = Concat<axis = 2>(parent_key_{n}, rotated_key_{n})
        value_{n} = Concat<axis = 2>(parent_value_{n}, self_v_{n})
        self_scores_{n} = com.microsoft.FusedMatMul<transB = 1, alpha = {HEAD_SIZE**-0.5}>(
            rotated_query_{n}, key_{n})
        self_weights_{n} = Softmax(self_scores_{n})
        self_heads_{n} = MatMul(self_weights_{n}, value_{n})
        self_context_{n} = Reshape(self_heads_{n}, hidden_shape)
        self_output_{n} = {_format_linear(f"self_context_{n}", f"{module}_dense")}
        after_self_{n} = Add(hidden_{n}, self_output_{n})
    """


def _format_cross_attention(n: int) -> str:
    module = f"layers_{n}_encoder_attn"
    return f"""
        cross_input_{n} = LayerNormalization(after_self_{n}, layers_{n}_post_attention_layernorm_weight)
        cross_query_flat_{n} = {_format_linear(f"cross_input_{n}", f"{module}_q_proj")}
        cross_query_by_beam_{n} = Reshape(cross_query_flat_{n}, head_shape)
        cross_query_{n} = Transpose<perm = [1, 0, 2]>(cross_query_by_beam_{n})
        cross_scores_{n} = MatMul(cross_query_{n}, cross_key_{n})
        cross_weights_{n} = Softmax(cross_scores_{n})
        cross_heads_{n} = MatMul(cross_weights_{n}, cross_value_{n})
        cross_heads_by_beam_{n} = Transpose<perm = [1, 0, 2]>(cross_heads_{n})
        cross_context_{n} = Reshape(cross_heads_by_beam_{n}, hidden_shape)
        cross_output_{n} = {_format_linear(f"cross_context_{n}", f"{module}_dense")}
        after_cross_{n} = Add(after_self_{n}, cross_output_{n})
    """


def _format_feed_forward(n: int) -> str:
    module = f"layers_{n}_mlp"
    return f"""
        mlp_input_{n} = LayerNormalization(after_cross_{n}, layers_{n}_final_layernorm_weight)
        up_product_{n} = {_format_linear(f"mlp_input_{n}", f"{module}_up_proj")}
        up_{n} = Add(up_product_{n}, {module}_up_proj_bias)
        linear_{n}, gate_{n} = Split<axis = 1>(up_{n})
        gate_sigmoid_{n} = Sigmoid(gate_{n})
        gate_activation_{n} = Mul(gate_{n}, gate_sigmoid_{n})
        gated_{n} = Mul(linear_{n}, gate_activation_{n})
        down_product_{n} = {_format_linear(f"gated_{n}", f"{module}_down_proj")}
        down_{n} = Add(down_product_{n}, {module}_down_proj_bias)
        hidden_{n + 1} = Add(after_cross_{n}, down_{n})
    """
