"""A real S3-compatible server on loopback: Garage when `garage` is on PATH, and moto otherwise."""

import secrets
import shutil
import subprocess
import sys
from contextlib import contextmanager
from dataclasses import dataclass

import boto3

from councilbook.core.settings import ProductionSettings
from tests.support.processes import ChildProcess, find_free_port, wait_until

BUCKET = "councilbook"
REGION = "us-east-1"
GARAGE_CONFIG = """
metadata_dir = "{directory}/metadata"
data_dir = "{directory}/data"
db_engine = "sqlite"
replication_factor = 1
rpc_bind_addr = "127.0.0.1:{rpc_port}"
rpc_public_addr = "127.0.0.1:{rpc_port}"
rpc_secret = "{rpc_secret}"

[s3_api]
s3_region = "{region}"
api_bind_addr = "127.0.0.1:{port}"
"""


@dataclass(frozen=True)
class S3Server:
    port: int
    access_key_id: str
    secret_access_key: str
    # moto accepts any signature.
    verifies_signatures: bool

    def build_settings(self, **values):
        """Returns production settings for this server. No mail server listens on their SMTP port."""
        defaults = {
            "database_url": "unused",
            "redis_url": "unused",
            "public_url": "https://testserver",
            "token_secret": secrets.token_hex(32),
            "s3_endpoint_url": f"http://127.0.0.1:{self.port}",
            "s3_region": REGION,
            "s3_bucket": BUCKET,
            "s3_access_key_id": self.access_key_id,
            "s3_secret_access_key": self.secret_access_key,
            "smtp_host": "127.0.0.1",
            "smtp_port": find_free_port(),
            "mail_from": "councilbook@example.org",
        }
        return ProductionSettings(**defaults | values)


@contextmanager
def run_s3_server(directory):
    """Yields an `S3Server` with an empty bucket, and keeps its files in `directory`."""
    has_garage = shutil.which("garage") is not None
    server = S3Server(find_free_port(), f"GK{secrets.token_hex(12)}", secrets.token_hex(32), has_garage)
    with (_run_garage if has_garage else _run_moto)(server, directory):
        yield server


@contextmanager
def _run_garage(server, directory):
    config_path = directory / "garage.toml"
    config_path.write_text(
        GARAGE_CONFIG.format(
            directory=directory,
            port=server.port,
            region=REGION,
            rpc_port=find_free_port(),
            rpc_secret=secrets.token_hex(32),
        )
    )
    command = ["garage", "--config", config_path]

    def run_command(*arguments, check=True):
        return subprocess.run([*command, *arguments], capture_output=True, text=True, check=check)

    with ChildProcess([*command, "server"], log_path=directory / "garage.log", port=server.port):
        wait_until(lambda: run_command("status", check=False).returncode == 0)
        node_id = run_command("node", "id", "--quiet").stdout.partition("@")[0]
        run_command("layout", "assign", "--zone", "test", "--capacity", "1G", node_id)
        run_command("layout", "apply", "--version", "1")
        run_command("key", "import", "--yes", server.access_key_id, server.secret_access_key)
        run_command("bucket", "create", BUCKET)
        run_command("bucket", "allow", "--read", "--write", "--key", server.access_key_id, BUCKET)
        yield


@contextmanager
def _run_moto(server, directory):
    arguments = [sys.executable, "-m", "moto.server", "--host", "127.0.0.1", "--port", server.port]
    with ChildProcess(arguments, log_path=directory / "moto.log", port=server.port):
        boto3.client(
            "s3",
            endpoint_url=f"http://127.0.0.1:{server.port}",
            region_name=REGION,
            aws_access_key_id=server.access_key_id,
            aws_secret_access_key=server.secret_access_key,
        ).create_bucket(Bucket=BUCKET)
        yield
