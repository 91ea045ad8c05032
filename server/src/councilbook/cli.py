"""The `councilbook` command."""

import pkgutil

import click

COMMAND_PATHS = {
    "download-models": "councilbook.transcription.commands:download_models_command",
    "draft-minutes": "councilbook.drafting.commands:draft_minutes_command",
    "migrate": "councilbook.commands:migrate_database",
    "run-api": "councilbook.commands:run_api",
    "run-scheduler": "councilbook.commands:run_scheduler",
    "run-worker": "councilbook.commands:run_worker",
    "transcribe-audio": "councilbook.transcription.commands:transcribe_audio_command",
    "write-openapi": "councilbook.commands:write_openapi",
}


class LazyGroup(click.Group):
    """Imports only the invoked command, so that the speech commands do not load the web stack."""

    def list_commands(self, ctx: click.Context) -> list[str]:
        return list(COMMAND_PATHS)

    def get_command(self, ctx: click.Context, cmd_name: str) -> click.Command | None:
        return pkgutil.resolve_name(COMMAND_PATHS[cmd_name]) if cmd_name in COMMAND_PATHS else None


@click.group(cls=LazyGroup)
def cli() -> None:
    """Runs and maintains a Councilbook server."""
