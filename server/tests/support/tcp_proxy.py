"""A loopback TCP proxy that simulates an outage without losing the target's data."""

import socket
import socketserver
import threading
from contextlib import suppress


class TcpProxy(socketserver.ThreadingTCPServer):
    """While `is_down` is true, it drops each connection at its next byte."""

    daemon_threads = True

    def __init__(self, target_port):
        super().__init__(("127.0.0.1", 0), _ForwardingHandler)
        self.target_port = target_port
        self.port = self.server_address[1]
        self.is_down = False

    def __enter__(self):
        threading.Thread(target=self.serve_forever, daemon=True).start()
        return self

    def __exit__(self, *_):
        self.shutdown()
        self.server_close()


class _ForwardingHandler(socketserver.BaseRequestHandler):
    def handle(self):
        with socket.create_connection(("127.0.0.1", self.server.target_port)) as target:
            threading.Thread(target=self._forward_bytes, args=(target, self.request), daemon=True).start()
            self._forward_bytes(self.request, target)

    def _forward_bytes(self, source, destination):
        with suppress(OSError):
            while (content := source.recv(1 << 16)) and not self.server.is_down:
                destination.sendall(content)
        with suppress(OSError):
            destination.shutdown(socket.SHUT_RDWR)
