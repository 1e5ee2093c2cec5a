from alembic import command

from tooling.databases import build_alembic_config, create_temporary_database


def test_migrations_match_the_models(database_url):
    config = build_alembic_config(database_url)
    messages = []
    config.print_stdout = messages.append

    command.check(config)

    assert messages == ["No new upgrade operations detected."]


def test_migrations_can_be_reverted_and_reapplied():
    with create_temporary_database("lotlantern_migrations") as database_url:
        config = build_alembic_config(database_url)
        messages = []
        config.print_stdout = messages.append

        command.downgrade(config, "base")
        command.upgrade(config, "head")
        command.check(config)

    assert messages == ["No new upgrade operations detected."]
