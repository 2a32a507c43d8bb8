import asyncio

from benchmarks.processes import find_free_port


class PrivateRedis:
    """A redis-server on a free loopback port. It belongs to one test, which may stop it."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self._process = None
        self.url = f"redis://127.0.0.1:{self._port}"

    async def start(self):
        self._process = await asyncio.create_subprocess_exec(
            *["redis-server", "--bind", "127.0.0.1", "--port", str(self._port), "--save", ""],
            cwd=self._directory,
            stdout=asyncio.subprocess.PIPE,
        )
        await self._process.stdout.readuntil(b"Ready to accept connections")

    def send_signal(self, signal_number):
        self._process.send_signal(signal_number)

    async def stop(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()
