from collections import Counter
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from papers.catalogue_csv import CatalogueError, parse_catalogue
from papers.importing import Outcome, apply_import, plan_import


class Command(BaseCommand):
    help = "Creates and updates papers from a CSV file. Changes nothing if any row is invalid."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("csv_path", type=Path, help="The catalogue. Its PDF paths are relative to its directory.")
        parser.add_argument("--encoding", default="utf-8", help="Default: utf-8. Korean Excel's plain CSV is cp949.")
        parser.add_argument("--dry-run", action="store_true", help="Validate and report without saving.")

    def handle(self, *args: Any, csv_path: Path, encoding: str, dry_run: bool, **options: Any) -> None:
        try:
            table = parse_catalogue(_read_text(csv_path, encoding))
            for column in table.ignored_columns:
                self.stderr.write(f'Ignoring the unknown column "{column}".', self.style.WARNING)
            planned_papers = plan_import(table.rows, csv_path.absolute().parent)
        except (CatalogueError, OSError) as error:
            raise CommandError(f"Nothing was imported.\n{error}") from error

        if not dry_run:
            apply_import(planned_papers)

        for planned in planned_papers:
            if planned.outcome != Outcome.UNCHANGED:
                self.stdout.write(f"{planned.outcome} {planned.paper.id}: {planned.paper.title}")
        outcome_counts = Counter(planned.outcome for planned in planned_papers)
        summary = ", ".join(f"{outcome_counts[outcome]} {outcome}" for outcome in Outcome)
        self.stdout.write(f"Dry run, nothing saved: {summary}." if dry_run else f"{summary}.")


def _read_text(csv_path: Path, encoding: str) -> str:
    try:
        return csv_path.read_text(encoding=encoding).removeprefix("\N{BYTE ORDER MARK}")
    except UnicodeError as error:
        raise CatalogueError(
            f"{csv_path} is not {encoding} text. Save it as CSV UTF-8, or pass --encoding (such as cp949 or utf-16)."
        ) from error
    except LookupError as error:
        raise CatalogueError(f'Unknown --encoding "{encoding}".') from error
