"""The `draft-minutes` command."""

from pathlib import Path

import click

from councilbook.drafting.pipeline import draft_minutes
from councilbook.drafting.transcript_files import (
    TranscriptFileError,
    get_meeting_id,
    list_transcript_paths,
    read_meeting,
    write_entries,
)


@click.command("draft-minutes")
@click.argument("input_directory", type=click.Path(exists=True, file_okay=False, path_type=Path))
@click.argument("output_directory", type=click.Path(file_okay=False, path_type=Path))
def draft_minutes_command(input_directory: Path, output_directory: Path) -> None:
    """Draft each .json or .json.gz transcript in INPUT_DIRECTORY into OUTPUT_DIRECTORY."""
    paths = list_transcript_paths(input_directory)
    if not paths:
        raise click.ClickException(f"input_directory={input_directory} contains no .json or .json.gz file")
    if output_directory.resolve() == input_directory.resolve():
        raise click.ClickException("output_directory must differ from input_directory")
    try:
        output_directory.mkdir(parents=True, exist_ok=True)
        for path in paths:
            entries = draft_minutes(read_meeting(path))
            write_entries(output_directory / f"{get_meeting_id(path)}.json", entries)
    except (TranscriptFileError, OSError) as error:
        raise click.ClickException(str(error)) from error
    click.echo(f"Wrote {len(paths)} drafts to {output_directory}")
