from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("papers", "0001_initial"),
    ]

    operations = [
        migrations.AddField(
            model_name="paper",
            name="has_been_published",
            field=models.BooleanField(default=False, editable=False),
        ),
    ]
