"""Runs nginx with deploy/nginx.conf in front of daphne with the production settings."""

import getpass
import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from urllib.parse import urlsplit

import pytest
from django.conf import settings

START_TIMEOUT_SECONDS = 60

MAIN_CONFIG = """
daemon off;
user {user};
pid nginx.pid;
events {{}}
http {{
    access_log off;
    client_body_temp_path temp;
    proxy_temp_path temp;
    fastcgi_temp_path temp;
    scgi_temp_path temp;
    uwsgi_temp_path temp;
    {site_config}
}}
"""


@dataclass(frozen=True)
class Deployment:
    url: str
    certificate_path: Path
    media_root: Path


def find_free_ports(port_count: int) -> list[int]:
    """Holds every socket until the last is bound, so that the ports differ."""
    with ExitStack() as stack:
        servers = [stack.enter_context(socket.create_server(("127.0.0.1", 0))) for _ in range(port_count)]
        return [server.getsockname()[1] for server in servers]


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


@contextmanager
def run_server(command: list[str], port: int, environment: dict[str, str] | None = None) -> Iterator[None]:
    with subprocess.Popen(command, cwd=settings.BASE_DIR, env=environment) as process:
        try:
            deadline = time.monotonic() + START_TIMEOUT_SECONDS
            while not is_listening(port):
                assert process.poll() is None, f"{command} exited with {process.returncode}"
                assert time.monotonic() < deadline, f"{command} did not listen on port {port}"
                time.sleep(0.1)
            yield
        finally:
            process.terminate()


def write_certificate(directory: Path) -> None:
    command = (
        "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem"
        " -subj /CN=localhost -addext subjectAltName=DNS:localhost"
    )
    subprocess.run(command.split(), cwd=directory, check=True, capture_output=True)


def write_nginx_config(directory: Path, *, daphne_port: int, http_port: int, https_port: int) -> None:
    site_config = Path(__file__).with_name("nginx.conf").read_text()
    replacements = {
        "127.0.0.1:8000": f"127.0.0.1:{daphne_port}",
        "listen 80": f"listen 127.0.0.1:{http_port}",
        "listen 443": f"listen 127.0.0.1:{https_port}",
        "/etc/galpi": str(directory),
        "/var/lib/galpi": str(directory),
    }
    for production_value, test_value in replacements.items():
        site_config = site_config.replace(production_value, test_value)
    (directory / "nginx.conf").write_text(MAIN_CONFIG.format(user=getpass.getuser(), site_config=site_config))


def get_test_database_url() -> str:
    url = urlsplit(os.environ["DATABASE_URL"])
    return f"{url.scheme}://{url.netloc}/{settings.DATABASES['default']['NAME']}?{url.query}"


@pytest.fixture(scope="session")
def deployment(django_db_setup: None, tmp_path_factory: pytest.TempPathFactory) -> Iterator[Deployment]:
    directory = tmp_path_factory.mktemp("deployment")
    daphne_port, http_port, https_port = find_free_ports(3)
    write_certificate(directory)
    write_nginx_config(directory, daphne_port=daphne_port, http_port=http_port, https_port=https_port)
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "ALLOWED_HOSTS": "localhost",
        "DATABASE_URL": get_test_database_url(),
        "MEDIA_ROOT": str(directory / "media"),
    }
    daphne_command = [sys.executable, "-m", "daphne", "--port", str(daphne_port), "config.asgi:application"]
    nginx_command = ["nginx", "-p", str(directory), "-c", "nginx.conf", "-e", "stderr"]

    with run_server(daphne_command, daphne_port, environment), run_server(nginx_command, https_port):
        yield Deployment(f"https://localhost:{https_port}", directory / "fullchain.pem", directory / "media")
